import { View } from 'react-native';
import { CreditsPanel } from '@/components/settings/credits-panel';
import { LicenseList } from '@/components/settings/license-list';
import { NoticeHero } from '@/components/settings/notice-hero';
import { SourceList } from '@/components/settings/source-list';
import { AppMark } from '@/components/ui/app-mark';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useAppInfo } from '@/hooks/use-app-info';
import { formatLongDate } from '@/lib/date';

export default function AboutScreen() {
  const { version, snapshotDate } = useAppInfo();
  return (
    <Screen title="About">
      <ScrollBody>
        <NoticeHero
          overline="Not an official app"
          title="Independent of Parliament"
          message="Greenbench is independent of, and not endorsed by, the UK Parliament, the government or any party. Where it differs from the official record, the official record is right."
        />
        <SectionHeading title="Sources" />
        <SourceList />
        <SectionHeading title="Credits" />
        <CreditsPanel />
        <SectionHeading title="Licences" />
        <LicenseList />
        <View className="items-center gap-0.5 pt-6">
          <AppMark size={44} />
          <Text variant="heading" className="pt-1.5 text-center">
            Greenbench {version}
          </Text>
          <Text variant="footnote" tone="secondary" className="text-center">
            Built-in data as of {formatLongDate(snapshotDate)}
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}
