import { View } from 'react-native';
import { Button } from './button';
import { Icon } from './icon';
import { Panel } from './panel';
import { Text } from './text';

/** An empty, offline or error state: what is missing, and the next step. `action` is `{ label, onPress }`. */
export function StateView({ icon, title, message, action }) {
  return (
    <Panel className="items-center gap-1.5 px-6 py-8">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-full bg-background">
        <Icon name={icon} size={24} tone="link" />
      </View>
      <Text role="heading" accessibilityLiveRegion="polite" variant="heading" className="text-center">
        {title}
      </Text>
      <Text variant="caption" tone="secondary" className="text-center">
        {message}
      </Text>
      {action && <Button variant="pill" className="mt-2.5" {...action} />}
    </Panel>
  );
}
