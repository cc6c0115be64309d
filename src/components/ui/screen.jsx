import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '@/hooks/use-go-back';
import { AppMark } from './app-mark';
import { IconButton } from './icon-button';
import { Text } from './text';

const FILL_STYLE = { flex: 1 };

function BackButton() {
  const goBack = useGoBack();
  return <IconButton icon="chevron-left" label="Back" size={26} className="-ml-2.5 -mr-2" onPress={goBack} />;
}

/** The frame of every screen: safe area, header and keyboard avoidance. A tab shows the mark instead of Back. */
export function Screen({ title, isTab = false, markTone, headerRight, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {/* Android draws edge to edge and does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
        <View style={{ paddingTop: insets.top }}>
          <View className="min-h-14 flex-row items-center gap-2.5 px-4 py-1.5">
            {isTab ? <AppMark tone={markTone} /> : <BackButton />}
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2.5">
              <Text role={title ? 'heading' : undefined} variant="title" className="shrink">
                {title}
              </Text>
              {headerRight}
            </View>
          </View>
        </View>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
