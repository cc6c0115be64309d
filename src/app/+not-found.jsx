import { useRouter } from 'expo-router';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StateView } from '@/components/ui/state-view';

export default function NotFoundScreen() {
  const router = useRouter();
  return (
    <Screen title="Not found">
      <ScrollBody>
        <StateView
          icon="help-circle"
          title="There’s no such page"
          message="The link may be mistyped or out of date."
          action={{ label: 'Go to This Week', onPress: () => router.dismissTo('/') }}
        />
      </ScrollBody>
    </Screen>
  );
}
