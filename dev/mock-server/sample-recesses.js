/** Returns the sample recesses that start in `year`, as `{ startDate, endDate }` with endDate inclusive. */
function listSampleRecesses(year) {
  return [
    { startDate: `${year}-08-01`, endDate: `${year}-08-31` },
    { startDate: `${year}-12-18`, endDate: `${year + 1}-01-04` },
  ];
}

/** Returns the sample recesses that start in the year of `date` or in the year before. */
export function listRecentSampleRecesses(date) {
  const year = Number(date.slice(0, 4));
  return [year - 1, year].flatMap(listSampleRecesses);
}

export function isSampleRecessDate(date) {
  return listRecentSampleRecesses(date).some(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
}
