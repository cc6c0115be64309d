import { Text } from '@/components/ui/text';
import { useAlertSwitch, useLastAlertCheckMs } from '@/hooks/use-alerts';
import { useRelativeTime } from '@/hooks/use-relative-time';
import { useMyConstituency } from '@/hooks/use-roster';
import { SwitchRow } from './switch-row';

function getStatusText({ constituency, lastCheckText }) {
  if (!constituency?.member) return 'Paused until the seat is filled';
  return lastCheckText ? `Last check: ${lastCheckText}` : 'Not checked yet';
}

export function AlertsRow() {
  const { isOn, toggle } = useAlertSwitch();
  const constituency = useMyConstituency();
  const lastCheckText = useRelativeTime(useLastAlertCheckMs());
  return (
    <SwitchRow
      icon="bell"
      title="Alerts"
      subtitle="When your MP votes or speaks"
      isOn={isOn}
      onToggle={toggle}
    >
      {isOn && (
        <Text variant="footnoteStrong" tone="link">
          {getStatusText({ constituency, lastCheckText })}
        </Text>
      )}
    </SwitchRow>
  );
}
