import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import { usePermissionPrompt } from '@/hooks/use-alerts';
import { StatementRow } from './statement-row';

const TITLE = 'Notifications are blocked';
const MESSAGE = 'Allow notifications for Greenbench in your phone’s settings, then turn alerts on again.';
const ACTION_LABEL = 'Open phone settings';

/** The prompt in Settings. It stays until it is dismissed or the permission is granted. */
export function PermissionPanel() {
  const { isDenied, openSettings, dismiss } = usePermissionPrompt();
  if (!isDenied) return null;
  return (
    <Panel className="mt-2.5">
      <StatementRow
        role="alert"
        aria-live="polite"
        leading={
          <View className="h-10 w-10 items-center justify-center rounded-xl bg-warning">
            <Icon name="bell-off" size={18} tone="warningText" />
          </View>
        }
        title={TITLE}
        text={MESSAGE}
      />
      <View className="flex-row flex-wrap gap-2.5 px-3.5 pb-3.5">
        <Button label={ACTION_LABEL} className="shrink grow" onPress={openSettings} />
        <Button variant="outline" label="Not now" className="grow" onPress={dismiss} />
      </View>
    </Panel>
  );
}

/** The same prompt for a screen that has no space for the panel. */
export function PermissionSheet({ onClose }) {
  const { openSettings } = usePermissionPrompt();
  return (
    <Sheet title={TITLE} subtitle={MESSAGE} onClose={onClose}>
      <Button
        label={ACTION_LABEL}
        onPress={() => {
          onClose();
          openSettings();
        }}
      />
    </Sheet>
  );
}
