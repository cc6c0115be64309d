import fc from 'fast-check';
import { buildSnippet } from '@/lib/snippet';

const FILLER = 'Some other words come here. '.repeat(30);

const joinSnippet = (text, query) =>
  buildSnippet(text, query)
    .map((segment) => segment.text)
    .join('');
const listHighlights = (text, query) =>
  buildSnippet(text, query)
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);

test('truncates a long text at spaces around the match', () => {
  expect(joinSnippet(`${FILLER}The canal is dry. ${FILLER}`, 'canal')).toMatch(
    /^…(Some|other|words|come|here\.) .*The canal is dry\..* (Some|other|words|come|here\.)…$/,
  );
});

test('prefers the passage that has the most words of the query', () => {
  const text = `The border is long. ${FILLER}Security at the border matters. ${FILLER}`;

  expect(listHighlights(text, 'border security')).toEqual(['Security', 'border']);
});

test('returns the opening words when nothing matches', () => {
  expect(joinSnippet(FILLER, 'canal')).toMatch(/^Some other words.*…$/);
});

test('joins paragraphs with a space', () => {
  expect(joinSnippet('One.\nTwo.', 'two')).toBe('One. Two.');
});

test.each([
  ['ignores case and accents', 'Sinn Féin spoke', 'sinn fein', ['Sinn Féin']],
  ['matches either apostrophe', 'Children’s homes', "children's", ['Children’s']],
  ['matches inflections', 'Floods and flooding', 'flood', ['Floods', 'flooding']],
  ['prefers a whole word to a prefix', 'A bus business', 'bus', ['bus']],
  ['falls back to a prefix', 'NHS dentistry', 'dentist', ['dentistry']],
  ['matches a stop word only in the phrase', 'Of the cost of living', 'cost of living', ['cost of living']],
  ['treats RegExp syntax as text', 'Clause 3 (a) applies', '"(clause.*" [', ['Clause']],
  ['matches nothing for emoji alone', 'A bus', '🚌🚌', []],
])('%s', (_, text, query, expected) => {
  expect(listHighlights(text, query)).toEqual(expected);
});

test('returns a bounded, unchanged part of any text', () => {
  const words = fc.array(fc.oneof(fc.constantFrom('canal', 'İé', 'of'), fc.string()), { size: 'large' });
  fc.assert(
    fc.property(words, fc.oneof(fc.constant('canal of'), fc.string()), (textWords, query) => {
      const text = textWords.join(' ');
      const snippet = joinSnippet(text, query).replace(/…/g, '');

      expect(text).toContain(snippet);
      expect(snippet.length).toBeLessThanOrEqual(200);
    }),
    { seed: 1 },
  );
});
