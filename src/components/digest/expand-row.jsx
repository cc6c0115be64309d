import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

/** The last row of a RowGroup, which shows or hides further rows. */
export function ExpandRow({ label, isExpanded, onPress }) {
  return (
    <Touchable
      aria-expanded={isExpanded}
      className="flex-row items-center justify-center gap-1.5 px-3.5 py-2"
      onPress={onPress}
    >
      <Text variant="captionStrong" tone="link" className="shrink">
        {isExpanded ? 'Show fewer' : label}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="link" />
    </Touchable>
  );
}
