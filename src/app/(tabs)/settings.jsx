import { useRouter } from 'expo-router';
import { DataSection } from '@/components/settings/data-section';
import { DisplaySection } from '@/components/settings/display-section';
import { MyMpSection } from '@/components/settings/my-mp-section';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionHeading } from '@/components/ui/section-heading';

export default function SettingsScreen() {
  const router = useRouter();
  return (
    <Screen title="Settings" isTab>
      <ScrollBody>
        <MyMpSection />
        <DisplaySection />
        <DataSection />
        <SectionHeading title="About" />
        <RowGroup>
          <ListRow
            leading={<IconTile name="shield" />}
            title="Privacy"
            subtitle="No account, no ads, no tracking"
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            leading={<IconTile name="info" />}
            title="Independent of Parliament"
            subtitle="Sources and licences"
            onPress={() => router.navigate('/about')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
