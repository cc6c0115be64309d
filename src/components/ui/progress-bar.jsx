import { View } from 'react-native';

/** A decorative bar filled to `fraction` (0 to 1) with `color`. The figure must also appear as text. */
export function ProgressBar({ fraction, color, className = '' }) {
  return (
    <View aria-hidden className={`h-1.5 overflow-hidden rounded-full bg-dimmed ${className}`}>
      {fraction > 0 && (
        <View
          className="h-full min-w-[3px] rounded-full"
          style={{ width: `${100 * Math.min(1, fraction)}%`, backgroundColor: color }}
        />
      )}
    </View>
  );
}
