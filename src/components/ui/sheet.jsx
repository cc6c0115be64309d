import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';
import { IconButton } from './icon-button';
import { Text } from './text';

const MAX_HEIGHT_FRACTION = 0.85;

function Backdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.35} />;
}

/** VoiceOver ignores only the siblings of a modal view, and this view is the sibling of the navigator. */
function ModalContainer({ children }) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

/**
 * A modal bottom sheet, sized to its content. Render it to open it, and stop rendering it in `onClose`, which
 * runs after a drag, a backdrop tap, the Close button, Android's back button or navigation to another screen.
 */
export function Sheet({ title, subtitle, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const modalRef = useRef(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // The sheet renders above the navigator, so it would cover a screen that an alert or a link opens.
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);

  // The library also calls onDismiss after this component unmounts, when onClose could close a newer sheet.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library's default groups the whole sheet into one element, which hides its controls from VoiceOver.
      accessible={false}
      backdropComponent={Backdrop}
      containerComponent={ModalContainer}
      backgroundStyle={{ backgroundColor: colors.panel, borderRadius: 24 }}
      handleIndicatorStyle={{ backgroundColor: colors.vacant, width: 36 }}
      maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
      overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + 16 }}>
          <View className="flex-row items-start">
            <View className="flex-1 gap-0.5 pl-1 pt-2">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" tone="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="x" label="Close" tone="secondary" className="-mr-2" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
