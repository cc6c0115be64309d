import { View } from 'react-native';
import { StateView } from '@/components/ui/state-view';

/** The root error boundary. It uses no navigation hook, because the navigator may be what failed. */
export function CrashScreen({ retry }) {
  return (
    <View className="flex-1 justify-center bg-background p-4">
      <StateView
        icon="alert-triangle"
        title="Something went wrong"
        message="Greenbench couldn’t show that screen. Your settings and saved records are safe."
        action={{ label: 'Try again', icon: 'refresh-cw', onPress: retry }}
      />
    </View>
  );
}
