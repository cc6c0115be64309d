import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { StaleBanner } from './banner';
import { Button } from './button';
import { ListBody } from './list-body';
import { PanelSegment } from './panel';
import { PendingView } from './record-view';
import { SectionHeading } from './section-heading';
import { StateView } from './state-view';
import { Text } from './text';

const NO_ITEMS = [];

function NextPageFooter({ query }) {
  const { colors } = useTheme();
  const status = query.nextPageStatus;
  if (status === 'complete') return null;
  return (
    <View className="items-center gap-2 py-4">
      {status === 'loading' ? (
        <ActivityIndicator aria-label="Loading more" color={colors.link} />
      ) : (
        <Text variant="caption" tone="secondary" className="text-center">
          {status === 'offline' ? 'More is available when online.' : 'Couldn’t load any more.'}
        </Text>
      )}
      {status === 'error' && <Button variant="pill" label="Try again" onPress={query.retryNextPage} />}
    </View>
  );
}

/**
 * Renders the result of usePagedRecords as panel rows, in every state.
 *
 * `header` scrolls with the list, `empty` holds the props of the empty StateView, and `getSectionTitle(item)`
 * starts a new panel under a heading each time its result changes. listProps go to
 * ListBody, and other props to PendingView.
 */
export function PagedList({ query, renderRow, header, empty, getSectionTitle, listProps, ...pendingProps }) {
  const items = query.data ?? NO_ITEMS;
  const isSectionBoundary = (item, neighbor) =>
    !neighbor || getSectionTitle?.(item) !== getSectionTitle?.(neighbor);

  function renderItem({ item, index }) {
    const isFirst = isSectionBoundary(item, items[index - 1]);
    return (
      <>
        {isFirst && getSectionTitle && <SectionHeading title={getSectionTitle(item)} />}
        <PanelSegment isFirst={isFirst} isLast={isSectionBoundary(item, items[index + 1])}>
          {renderRow(item)}
        </PanelSegment>
      </>
    );
  }

  return (
    <ListBody
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => String(query.getItemKey(item))}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      onRefresh={query.refresh}
      ListHeaderComponent={
        <>
          {header}
          <StaleBanner notice={query.notice} asOf={query.asOf} className="mb-2.5" />
        </>
      }
      ListEmptyComponent={
        query.status === 'ready' ? <StateView {...empty} /> : <PendingView query={query} {...pendingProps} />
      }
      ListFooterComponent={items.length > 0 ? <NextPageFooter query={query} /> : null}
      {...listProps}
    />
  );
}
