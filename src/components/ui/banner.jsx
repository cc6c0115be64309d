import { View } from 'react-native';
import { formatLongDate } from '@/lib/date';
import { Icon } from './icon';
import { Text } from './text';

/** The quiet banner. */
export function Banner({ icon = 'info', message, className = '' }) {
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className={`flex-row items-center gap-2.5 rounded-xl bg-warning px-3 py-2 ${className}`}
    >
      <Icon name={icon} size={15} tone="warningText" />
      <Text variant="caption" tone="warningText" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** Says why saved data is shown. `notice` is 'offline', 'failed' or null, which renders nothing. */
export function StaleBanner({ notice, asOf, className }) {
  if (!notice) return null;
  const date = formatLongDate(asOf);
  return notice === 'offline' ? (
    <Banner icon="wifi-off" message={`You’re offline. As of ${date}.`} className={className} />
  ) : (
    <Banner
      icon="alert-circle"
      message={`Couldn’t update. Showing what’s saved, as of ${date}.`}
      className={className}
    />
  );
}
