import { ScrollView, View } from 'react-native';
import { useHaptics } from '@/hooks/use-device';
import { Text } from './text';
import { Touchable } from './touchable';

const SELECTED_CLASSES = { commons: 'border-commons bg-commons', lords: 'border-lords bg-lords' };

/** A single choice from `options` (`[{ value, label }]`). It scrolls to the screen's edges inside the 16 pt margins. */
export function PillGroup({ label, options, value, onChange, house = 'commons' }) {
  const haptics = useHaptics();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const colorClasses = isSelected ? SELECTED_CLASSES[house] : 'border-border bg-panel';
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            className="justify-center"
            onPress={() => {
              haptics.playSelection();
              onChange(option.value);
            }}
          >
            <View className={`rounded-full border px-3.5 py-2 ${colorClasses}`}>
              <Text variant="captionStrong" tone={isSelected ? 'onHero' : 'secondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
