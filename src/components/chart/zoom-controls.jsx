import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_ZOOM_SCALE } from '@/lib/zoom';

const ZOOM_STEP_FACTOR = 2;

function ZoomButton({ isDisabled = false, ...props }) {
  return (
    <IconButton size={18} tone={isDisabled ? 'vacant' : 'foreground'} disabled={isDisabled} {...props} />
  );
}

export function ZoomControls({ zoom }) {
  const { scale } = zoom.committedZoom;
  return (
    <View className="absolute right-2 top-2 flex-row rounded-full border border-border bg-panel">
      {scale > 1 && <ZoomButton icon="minimize" label="Reset zoom" onPress={zoom.resetZoom} />}
      <ZoomButton
        icon="minus"
        label="Zoom out"
        isDisabled={scale <= 1}
        onPress={() => zoom.zoomBy(1 / ZOOM_STEP_FACTOR)}
      />
      <ZoomButton
        icon="plus"
        label="Zoom in"
        isDisabled={scale >= MAX_ZOOM_SCALE}
        onPress={() => zoom.zoomBy(ZOOM_STEP_FACTOR)}
      />
    </View>
  );
}
