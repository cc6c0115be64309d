import { ApiError } from './api-error';

/**
 * Returns the page that usePagedRecords takes, for `items` at offset `skip`. An empty later page is the last; an
 * empty first page that contradicts totalCount throws, because it would be shown as "none on record".
 */
export function buildOffsetPage(items, { skip, totalCount }) {
  if (skip === 0 && items.length === 0 && totalCount > 0) {
    throw new ApiError(`First page has 0 rows, expected some of totalCount=${totalCount}`, {
      kind: 'malformed',
    });
  }
  const nextSkip = skip + items.length;
  return { items, totalCount, nextCursor: items.length > 0 && nextSkip < totalCount ? nextSkip : null };
}
