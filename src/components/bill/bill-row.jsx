import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { HOUSES } from '@/constants/houses';
import { describeCurrentStageDate, getBillStatusLabel, getCurrentStageName } from '@/lib/bill-text';
import { getBillPath } from '@/lib/routes';
import { BillProgress } from './bill-progress';

/** `asOf` is the date on which `bill` was fetched. */
export function BillRow({ bill, asOf }) {
  const router = useRouter();
  return (
    <Touchable
      testID="bill-row"
      className="gap-2 px-3.5 py-3.5"
      onPress={() => router.navigate(getBillPath(bill.id))}
    >
      <Text variant="bodyStrong">{bill.title}</Text>
      <BillProgress bill={bill} />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="caption" tone="secondary" className="shrink">
          <Text variant="captionStrong" tone={HOUSES[bill.currentHouse]?.linkTone}>
            {HOUSES[bill.currentHouse]?.name ?? getBillStatusLabel(bill)}
          </Text>
          {` · ${getCurrentStageName(bill)}`}
        </Text>
        <Text variant="footnote" tone="secondary" className="shrink">
          {describeCurrentStageDate(bill, asOf)}
        </Text>
      </View>
    </Touchable>
  );
}
