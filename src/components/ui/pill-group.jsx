import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useHaptics } from '@/hooks/use-device';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { Text } from './text';
import { Touchable } from './touchable';

const SELECTED_CLASSES = { commons: 'border-commons bg-commons', lords: 'border-lords bg-lords' };

/** A single choice from `options` (`[{ value, label }]`). It scrolls to the screen's edges inside the 16 pt margins. */
export function PillGroup({ label, options, value, onChange, house = 'commons' }) {
  const haptics = useHaptics();
  const scrollRef = useRef(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [centersByLabel, setCentersByLabel] = useState({});
  const selectedCenter = centersByLabel[options.find((option) => option.value === value)?.label] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedCenter - width / 2), animated: !isMotionReduced });
  }, [selectedCenter, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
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
            onLayout={({ nativeEvent: { layout } }) =>
              setCentersByLabel((centers) => ({ ...centers, [option.label]: layout.x + layout.width / 2 }))
            }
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
