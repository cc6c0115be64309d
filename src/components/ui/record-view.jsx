import { View } from 'react-native';
import { StaleBanner } from './banner';
import { SkeletonRows } from './skeleton';
import { StateView } from './state-view';

const ERROR_MESSAGES = {
  timeout: 'Parliament’s service took too long to answer.',
  network: 'Parliament’s service couldn’t be reached. Check your connection.',
  malformed: 'Parliament’s service sent something Greenbench couldn’t read.',
};
const DEFAULT_ERROR_MESSAGE = 'Parliament’s service isn’t working just now.';
const DEFAULT_NOT_FOUND = { title: 'Not found', message: 'Parliament has no record of this.' };
const DEFAULT_OFFLINE_MESSAGE = 'This isn’t saved on your phone. It will load when you reconnect.';

/** The view for every status of `query` but 'ready'. `notFound` is `{ title, message }`. */
export function PendingView({
  query,
  skeleton,
  notFound = DEFAULT_NOT_FOUND,
  offlineMessage = DEFAULT_OFFLINE_MESSAGE,
}) {
  switch (query.status) {
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label="Loading" aria-busy>
          {skeleton ?? <SkeletonRows />}
        </View>
      );
    case 'offline':
      return <StateView icon="wifi-off" title="Available when online" message={offlineMessage} />;
    case 'notFound':
      return <StateView icon="help-circle" {...notFound} />;
    default:
      return (
        <StateView
          icon="alert-circle"
          title="Couldn’t load this"
          message={ERROR_MESSAGES[query.errorKind] ?? DEFAULT_ERROR_MESSAGE}
          action={{ label: 'Try again', icon: 'refresh-cw', onPress: query.refresh }}
        />
      );
  }
}

/** Renders the result of useRecord: `children(data)` under the stale banner, or a PendingView. */
export function RecordView({ query, children, ...pendingProps }) {
  if (query.status !== 'ready') return <PendingView query={query} {...pendingProps} />;
  return (
    <>
      <StaleBanner notice={query.notice} asOf={query.asOf} className="mb-2.5" />
      {children(query.data)}
    </>
  );
}
