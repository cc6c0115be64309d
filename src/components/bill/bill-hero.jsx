import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { hasBillEnded } from '@/lib/bill';
import { describeBillPosition, describeCurrentStageDate, getBillStatusLabel } from '@/lib/bill-text';
import { BillProgress } from './bill-progress';

const HERO_TONES = { status: 'accent', primary: 'onHero', secondary: 'onHeroSecondary' };
const APPEARANCES = {
  commons: { panelClass: 'bg-commons', tileClass: 'bg-heroTile', tones: HERO_TONES },
  lords: { panelClass: 'bg-lords', tileClass: 'bg-heroTile', tones: HERO_TONES },
  ended: {
    panelClass: 'bg-panel',
    tileClass: 'bg-background',
    tones: { status: 'secondary', primary: 'foreground', secondary: 'secondary' },
  },
};

/** The title and position of a bill, in the color of its current House. A bill that has ended has no color. */
export function BillHero({ bill, asOf }) {
  const hasEnded = hasBillEnded(bill);
  const { panelClass, tileClass, tones } = APPEARANCES[hasEnded ? 'ended' : (bill.currentHouse ?? 'commons')];
  const { title, explanation } = describeBillPosition(bill);
  const dateText = describeCurrentStageDate(bill, asOf);

  return (
    <View className={`gap-4 rounded-panel p-4 ${panelClass}`}>
      <View className="gap-1">
        <Text variant="overline" tone={tones.status}>
          {getBillStatusLabel(bill)}
        </Text>
        <Text role="heading" variant="title" tone={tones.primary}>
          {bill.title}
        </Text>
      </View>
      <BillProgress bill={bill} isOnHero={!hasEnded} hasLabels />
      <View accessible className={`gap-1 rounded-xl p-3 ${tileClass}`}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" tone={tones.primary} className="shrink">
            {title}
          </Text>
          {dateText && (
            <Text variant="footnoteStrong" tone={tones.primary} className="shrink">
              {dateText}
            </Text>
          )}
        </View>
        {explanation && (
          <Text variant="caption" tone={tones.secondary}>
            {explanation}
          </Text>
        )}
      </View>
    </View>
  );
}
