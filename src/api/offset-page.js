/** Returns the page that usePagedRecords takes, for `items` at offset `skip`. An empty page is always the last. */
export function buildOffsetPage(items, { skip, totalCount }) {
  const nextSkip = skip + items.length;
  return { items, totalCount, nextCursor: items.length > 0 && nextSkip < totalCount ? nextSkip : null };
}
