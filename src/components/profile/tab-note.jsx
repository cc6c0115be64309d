import { Text } from '@/components/ui/text';

/** One supporting line above a tab's rows. */
export function TabNote({ children }) {
  return (
    <Text variant="caption" tone="secondary" className="px-1 pb-2.5 pt-0.5">
      {children}
    </Text>
  );
}
