/** Returns the page that the query values `skip` and `take` select, with `take` clamped to maxTake. */
export function selectPage(items, { skip = 0, take, defaultTake, maxTake = Infinity }) {
  const startIndex = Number(skip);
  return items.slice(startIndex, startIndex + Math.min(Number(take ?? defaultTake), maxTake));
}
