import { PendingView } from '@/components/ui/record-view';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';

const NOT_FOUND_QUERY = { status: 'notFound' };

/** A whole screen for a `query` that is not ready. With no query, as for an invalid route, it shows `notFound`. */
export function PendingScreen({ title, query = NOT_FOUND_QUERY, ...pendingProps }) {
  return (
    <Screen title={title}>
      <ScrollBody>
        <PendingView query={query} {...pendingProps} />
      </ScrollBody>
    </Screen>
  );
}
