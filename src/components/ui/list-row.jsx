import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const ROW_CLASSES = 'flex-row items-center gap-3 px-3.5 py-3';

/**
 * `leading` and `trailing` are elements, and `children` appears under the subtitle. With `onPress` the whole row
 * is one button, and by default shows a chevron unless `trailing` is given.
 */
export function ListRow({
  leading,
  title,
  subtitle,
  trailing,
  children,
  onPress,
  hasChevron = !trailing,
  ...props
}) {
  const content = (
    <>
      {leading}
      {/* The trailing element wraps below the text when large type leaves the text less than its basis. The text
          must not have `shrink`: Yoga sets the basis of a sole child with both `grow` and `shrink` to 0. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="max-w-full grow basis-28 gap-0.5">
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {onPress && hasChevron && <Icon name="chevron-right" size={18} tone="secondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View className={ROW_CLASSES} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable className={ROW_CLASSES} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}
