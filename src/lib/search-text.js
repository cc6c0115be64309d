const MAX_SEARCH_LENGTH = 100;

const APOSTROPHES = /['‘’ʼ`´]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^a-z0-9]+/g;

/** Lowercases `text`, removes accents and apostrophes, and reduces other punctuation to single spaces. */
export function foldText(text) {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Returns the folded words of `query`. */
export function splitQuery(query) {
  return foldText(query).split(' ').filter(Boolean);
}

/**
 * Returns the text that a matcher from createMatcher searches. Apostrophes are indexed both as absent and as
 * separators, so "ohara", "o hara" and "hara" all match O'Hara.
 */
export function buildSearchText(...fields) {
  const text = fields.join(' ').replace(/&/g, ' and ');
  const separatedText = text.replace(APOSTROPHES, ' ');
  return ` ${foldText(separatedText === text ? text : `${text} ${separatedText}`)}`;
}

/** Returns a predicate that is true when every word of `query` starts a word of the search text. */
export function createMatcher(query) {
  const prefixes = splitQuery(query).map((word) => ` ${word}`);
  return (searchText) => prefixes.length > 0 && prefixes.every((prefix) => searchText.includes(prefix));
}

/**
 * Returns the term for a service that finds `query` as a substring of a title. Official titles use both ' and ’, so
 * the term is the longest part of `query` that has neither.
 */
export function buildTitleSearchTerm(query) {
  const parts = query.split(APOSTROPHES).map((part) => part.replace(/\s+/g, ' ').trim());
  const [longestPart] = parts.sort((first, second) => second.length - first.length);
  return longestPart || query;
}

/** Returns 'empty', 'tooLong' or 'valid'. Call it first: folding an oversized query is slow. */
export function classifyQuery(query) {
  const { length } = query.trim();
  if (length === 0) return 'empty';
  return length > MAX_SEARCH_LENGTH ? 'tooLong' : 'valid';
}

export const formatTooLongMessage = (maxLength) =>
  `That’s too long to search for. Use ${maxLength} characters or fewer.`;

/** Returns the message for the field that holds `query`, or null when it is acceptable. */
export function getQueryError(query) {
  return classifyQuery(query) === 'tooLong' ? formatTooLongMessage(MAX_SEARCH_LENGTH) : null;
}
