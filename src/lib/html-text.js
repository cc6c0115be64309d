import { Parser } from 'htmlparser2';

const BLOCK_TAGS = new Set(
  'p br div li ul ol h1 h2 h3 h4 h5 h6 hr blockquote table caption tablewrapper question'.split(' '),
);
const CELL_TAGS = new Set(['td', 'th']);
const HIDDEN_TAGS = new Set(['script', 'style']);
export const CELL_SEPARATOR = '|';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

// Hansard separates paragraphs with a blank line and no tag.
const BLANK_LINE = /\n\s*\n/;
const WHITESPACE_TO_COLLAPSE = /\s\s+|[^\S ]/g;
const MARKUP_CHARACTER = /[<&]/;

const EXCERPT_LENGTH = 180;
const LAST_WORD = /\s+\S*$/;

const collapseWhitespace = (text) => text.replace(WHITESPACE_TO_COLLAPSE, ' ').trim();

/** Returns `html` without its tags. A blank line marks each boundary between blocks. */
function stripMarkup(html) {
  let output = '';
  let rowDepth = 0;
  let cellCount = 0;
  const openTags = [];
  const getParentTag = () => openTags[openTags.length - 1];

  // A table row stays on one line, whatever its cells contain.
  const appendBoundary = () => (output += rowDepth > 0 ? ' ' : '\n\n');

  new Parser({
    onopentag(name, attributes) {
      const isColumnNumber = attributes.class?.includes('column-number');
      openTags.push({ name, isHidden: HIDDEN_TAGS.has(name) || isColumnNumber || getParentTag()?.isHidden });
      if (BLOCK_TAGS.has(name) || name === 'tr') appendBoundary();
      if (name === 'li') output += '• ';
      if (name === 'tr' && rowDepth++ === 0) cellCount = 0;
      if (CELL_TAGS.has(name) && cellCount++ > 0) output += ` ${CELL_SEPARATOR} `;
    },
    ontext(text) {
      const parent = getParentTag();
      if (parent?.isHidden) return;
      // Plain digits would turn 10<sup>6</sup> into 106.
      if (parent?.name === 'sup') output += text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit]);
      else output += rowDepth > 0 ? text.replace(/\n/g, ' ') : text;
    },
    onclosetag(name) {
      openTags.pop();
      if (name === 'tr') rowDepth -= 1;
      if (name === 'qnum') output += ' ';
      if (BLOCK_TAGS.has(name) || name === 'tr') appendBoundary();
    },
  }).end(html);
  return output;
}

/** Returns plain text with one line for each paragraph, list item and table row. */
export function convertHtmlToText(html) {
  const text = MARKUP_CHARACTER.test(html) ? stripMarkup(html) : html;
  return text.split(BLANK_LINE).map(collapseWhitespace).filter(Boolean).join('\n');
}

/** Returns the first words of `html` on one line. It parses only as much of `html` as the excerpt needs. */
export function convertHtmlToExcerpt(html) {
  for (let prefixLength = 2 * EXCERPT_LENGTH; ; prefixLength *= 2) {
    const text = convertHtmlToText(html.slice(0, prefixLength)).replace(/\n/g, ' ');
    if (text.length > EXCERPT_LENGTH) return `${text.slice(0, EXCERPT_LENGTH).replace(LAST_WORD, '')}…`;
    if (prefixLength >= html.length) return text;
  }
}
