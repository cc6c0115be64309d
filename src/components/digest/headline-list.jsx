import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { SplitBar } from '@/components/division/split-bar';
import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getDigestItemPath } from '@/lib/digest-item';
import { findItemDivision } from '@/lib/weekly-digest';

function HeadlineRow({ item, division, isLead }) {
  const router = useRouter();
  return (
    <Touchable
      className={`flex-row items-center gap-3 px-3.5 ${isLead ? 'py-3.5' : 'py-3'}`}
      onPress={() => router.navigate(getDigestItemPath(item))}
    >
      <View className="flex-1 gap-0.5">
        <Text variant={isLead ? 'title' : 'heading'}>{item.headline}</Text>
        {isLead && division && (
          <View className="py-1.5">
            <SplitBar ayeCount={division.ayeCount} noCount={division.noCount} />
          </View>
        )}
        <Text variant="caption" tone="secondary">
          {item.body}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} tone="secondary" />
    </Touchable>
  );
}

export function HeadlineList({ digest }) {
  const { headlines } = digest;
  if (headlines.length === 0) return null;
  return (
    <RowGroup className="mt-2.5">
      {headlines.map((item, index) => (
        <HeadlineRow key={index} item={item} division={findItemDivision(digest, item)} isLead={index === 0} />
      ))}
    </RowGroup>
  );
}
