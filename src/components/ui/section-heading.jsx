import { View } from 'react-native';
import { Text } from './text';

/** `hint` is supporting text at the end of the line; `children` is a control in the same position. */
export function SectionHeading({ title, hint, children }) {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-1 pt-1.5">
      <Text role="heading" variant="overline" tone="secondary" className="shrink py-1">
        {title}
      </Text>
      {hint ? (
        <Text variant="footnote" tone="secondary">
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
