import { StyleSheet, View } from 'react-native';
import { FixedText } from '@/components/ui/fixed-text';
import { HOUSES } from '@/constants/houses';
import { TEXT_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { getBillProgress, hasBillEnded } from '@/lib/bill';

const FINAL_GROUP_LABEL = 'Assent';

// A list mounts twelve steps a row, so they take a plain style, which needs no class resolution.
const styles = StyleSheet.create({
  step: { flex: 1, height: 6, borderRadius: 3 },
  houseGroup: { flex: 1 },
  finalGroup: { minWidth: '16%' },
  label: { textAlign: 'left' },
});

/** Returns the color token of each kind of step. */
function getStepTones({ bill, house, isOnHero }) {
  if (isOnHero) return { passed: 'onHero', current: 'accent', pending: 'heroTile' };
  if (hasBillEnded(bill)) return { passed: 'vacant', current: 'secondary', pending: 'dimmed' };
  return { passed: HOUSES[house]?.linkTone ?? 'secondary', current: 'accent', pending: 'dimmed' };
}

/** One step for each main stage in both Houses, then amendments and Royal Assent. The stage also appears as text. */
export function BillProgress({ bill, isOnHero = false, hasLabels = false }) {
  const { colors } = useTheme();
  const groups = getBillProgress(bill);
  if (!groups) return null;

  return (
    <View aria-hidden className="flex-row gap-2.5">
      {groups.map(({ house, steps }) => {
        const tones = getStepTones({ bill, house, isOnHero });
        return (
          <View
            key={house ?? FINAL_GROUP_LABEL}
            className="gap-1.5"
            style={house ? styles.houseGroup : styles.finalGroup}
          >
            <View className="flex-row gap-[3px]">
              {steps.map((step, index) => (
                <View key={index} style={[styles.step, { backgroundColor: colors[tones[step]] }]} />
              ))}
            </View>
            {hasLabels && (
              <FixedText
                family="regular"
                fontSize={TEXT_SIZES.footnote.fontSize}
                color={isOnHero ? colors.onHeroSecondary : colors.secondary}
                style={styles.label}
              >
                {HOUSES[house]?.name ?? FINAL_GROUP_LABEL}
              </FixedText>
            )}
          </View>
        );
      })}
    </View>
  );
}
