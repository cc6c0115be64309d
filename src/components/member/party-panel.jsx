import { View } from 'react-native';
import { Panel } from '@/components/ui/panel';
import { useTheme } from '@/hooks/use-theme';

/** A panel under a stripe of the party's color. A null `party` is a vacancy. */
export function PartyPanel({ party, className = '', children }) {
  const { getPartyColor } = useTheme();
  return (
    <Panel>
      <View className="h-1.5" style={{ backgroundColor: getPartyColor(party) }} />
      <View className={`gap-3 p-3.5 ${className}`}>{children}</View>
    </Panel>
  );
}
