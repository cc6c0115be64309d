const SNIPPET_LENGTH = 200;
const LEADING_CONTEXT_LENGTH = 60;
const ELLIPSIS = '…';

const ACCENTED_LETTERS = /[\u00c0-\u024f]/g;
const CURLY_APOSTROPHES = /[‘’]/g;
const WORDS = /[a-z0-9]+(?:'[a-z]+)?/g;
const INFLECTION = "(?:'?s|es|d|ed|ing)?";
const STOP_WORDS = new Set('a an and at by for in is of on or the to'.split(' '));

/** Removes case and accents. Unlike foldText it keeps every index, so a match maps back to `text`. */
function foldCharacters(text) {
  return text
    .replace(ACCENTED_LETTERS, (letter) => letter.normalize('NFD')[0])
    .replace(CURLY_APOSTROPHES, "'")
    .toLowerCase();
}

/** Returns the words to highlight. They hold only letters, digits and apostrophes, so a RegExp needs no escaping. */
function listTerms(words) {
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return [...new Set(significantWords.length > 0 ? significantWords : words)];
}

/** Returns `[{ start, end, term }]` for the whole phrase and for each word, or else for word prefixes. */
function findMatches(text, query) {
  const words = foldCharacters(query).match(WORDS);
  if (!words) return [];
  const foldedText = foldCharacters(text);
  const alternatives = [words.join('[ -]'), ...listTerms(words)].join('|');
  const listMatches = (suffix) =>
    [...foldedText.matchAll(new RegExp(`\\b(${alternatives})${suffix}\\b`, 'g'))].map((match) => ({
      start: match.index,
      end: match.index + match[0].length,
      term: match[1],
    }));

  const matches = listMatches(INFLECTION);
  return matches.length > 0 ? matches : listMatches('[a-z]*');
}

/** Returns the start of the first match that is followed, within one snippet, by the most different words. */
function findAnchorIndex(matches) {
  let best = { index: 0, score: 0 };
  matches.forEach(({ start }, matchIndex) => {
    const windowEnd = start + SNIPPET_LENGTH - LEADING_CONTEXT_LENGTH;
    const words = new Set();
    for (let index = matchIndex; index < matches.length && matches[index].end <= windowEnd; index += 1) {
      matches[index].term.split(/[ -]/).forEach((word) => words.add(word));
    }
    if (words.size > best.score) best = { index: start, score: words.size };
  });
  return best.index;
}

/** Returns the range of about SNIPPET_LENGTH characters around anchorIndex, truncated at spaces where there are any. */
function selectRange(text, anchorIndex) {
  const earliestStart = Math.min(anchorIndex - LEADING_CONTEXT_LENGTH, text.length - SNIPPET_LENGTH);
  const wordStart = text.indexOf(' ', earliestStart) + 1 || anchorIndex;
  const start = earliestStart <= 0 ? 0 : Math.min(wordStart, anchorIndex);
  const latestEnd = start + SNIPPET_LENGTH;
  if (latestEnd >= text.length) return { start, end: text.length };
  const wordEnd = text.lastIndexOf(' ', latestEnd);
  return { start, end: wordEnd > anchorIndex ? wordEnd : latestEnd };
}

/**
 * Returns the part of plainText that best matches `query`, as `[{ text, isMatch }]` on one line. With no match it
 * is the opening words. An ellipsis marks each truncation.
 */
export function buildSnippet(plainText, query) {
  const text = plainText.replace(/\n/g, ' ');
  const matches = findMatches(text, query);
  const { start, end } = selectRange(text, findAnchorIndex(matches));

  const segments = start > 0 ? [{ text: ELLIPSIS, isMatch: false }] : [];
  let index = start;
  for (const match of matches.filter((candidate) => candidate.start >= start && candidate.end <= end)) {
    segments.push(
      { text: text.slice(index, match.start), isMatch: false },
      { text: text.slice(match.start, match.end), isMatch: true },
    );
    index = match.end;
  }
  segments.push({ text: text.slice(index, end) + (end < text.length ? ELLIPSIS : ''), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
