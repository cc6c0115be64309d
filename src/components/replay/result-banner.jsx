import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { HOUSES } from '@/constants/houses';
import { getResultLabel } from '@/lib/division';
import { formatMargin, getResultNote } from '@/lib/division-notes';
import { classifyDivision } from '@/lib/division-question';

const HERO_CLASSES = { commons: 'bg-commons', lords: 'bg-lords' };
const HEADLINE_CLASSES =
  'min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 py-1.5';

/** The result, with what an Aye meant. Until `hasEnded` it offers to skip, in the space that the result will take. */
export function ResultBanner({ division, hasEnded, onSkip }) {
  const { house } = division;
  const margin = formatMargin(division);
  const sentences = [hasEnded && getResultNote(division), classifyDivision(division)?.ayeMeaning].filter(
    Boolean,
  );

  return (
    <View className={`rounded-panel px-4 py-1 ${hasEnded ? HERO_CLASSES[house] : 'bg-panel'}`}>
      {hasEnded ? (
        <View accessible role="heading" className={HEADLINE_CLASSES}>
          <Text variant="title" tone="onHero" className="shrink">
            {getResultLabel(division)}
          </Text>
          {margin && (
            <Text variant="bodyStrong" tone="accent">
              {margin}
            </Text>
          )}
        </View>
      ) : (
        <Touchable aria-label="Skip to result" className={HEADLINE_CLASSES} onPress={onSkip}>
          <Text variant="heading">The House divides</Text>
          <Text variant="captionStrong" tone={HOUSES[house].linkTone}>
            Skip to result
          </Text>
        </Touchable>
      )}
      {sentences.map((sentence) => (
        <Text
          key={sentence}
          variant="caption"
          tone={hasEnded ? 'onHeroSecondary' : 'secondary'}
          className="pb-2.5"
        >
          {sentence}
        </Text>
      ))}
    </View>
  );
}
