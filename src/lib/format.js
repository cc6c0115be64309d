export function formatCount(count) {
  return count.toLocaleString('en-GB');
}

/** '1 vote', '1,200 votes' */
export function formatQuantity(count, singular, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a subtitle with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
