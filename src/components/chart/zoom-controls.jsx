import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MAX_ZOOM_SCALE } from '@/lib/zoom';

const ZOOM_STEP_FACTOR = 2;

export function ZoomControls({ zoom: { committedZoom, resetZoom, zoomBy } }) {
  const { scale } = committedZoom;
  const buttons = [
    ...(scale > 1 ? [{ icon: 'minimize', label: 'Reset zoom', isDisabled: false, onPress: resetZoom }] : []),
    { icon: 'minus', label: 'Zoom out', isDisabled: scale <= 1, onPress: () => zoomBy(1 / ZOOM_STEP_FACTOR) },
    {
      icon: 'plus',
      label: 'Zoom in',
      isDisabled: scale >= MAX_ZOOM_SCALE,
      onPress: () => zoomBy(ZOOM_STEP_FACTOR),
    },
  ];

  return (
    <View className="absolute right-2 top-2 flex-row rounded-full border border-border bg-panel">
      {buttons.map(({ icon, label, isDisabled, onPress }) => (
        <Touchable
          key={icon}
          aria-label={label}
          disabled={isDisabled}
          className="items-center justify-center"
          onPress={onPress}
        >
          <Icon name={icon} size={18} tone={isDisabled ? 'vacant' : 'foreground'} />
        </Touchable>
      ))}
    </View>
  );
}
