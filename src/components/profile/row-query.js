const ignoreEvent = () => {};

/** Adapts the result of useRecord for PagedList: `buildRows(data)` is one complete page of rows, each with an `id`. */
export function buildRowQuery(query, buildRows) {
  return {
    ...query,
    data: query.status === 'ready' ? buildRows(query.data) : undefined,
    getItemKey: (row) => row.id,
    nextPageStatus: 'complete',
    loadNextPage: ignoreEvent,
  };
}
