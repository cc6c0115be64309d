import fc from 'fast-check';
import { convertHtmlToExcerpt, convertHtmlToText } from '@/lib/html-text';

describe('convertHtmlToText', () => {
  test.each([
    ['removes inline tags', '<p>A &amp; <em>B</em> C</p>', 'A & B C'],
    ['decodes named and numeric entities', '&ldquo;5&#163;&rdquo;&nbsp;each', '“5£” each'],
    ['keeps each paragraph as a line', '<p>One</p>\n<p>Two</p><p> </p>', 'One\nTwo'],
    ['reads a blank line as a paragraph break', 'One\r\n\r\nTwo', 'One\nTwo'],
    ['reads a single newline as a space', '<p>One\r\nline</p>', 'One line'],
    ['keeps a line break', 'One<br>Two<br/>Three', 'One\nTwo\nThree'],
    ['removes a column number', 'in <span class="column-number" id="407">407</span>full', 'in full'],
    [
      'separates a question number',
      '<Question><QNum>1.</QNum><QuestionText>Why?</QuestionText></Question>',
      '1. Why?',
    ],
    ['marks list items', '<ul><li>One</li><li>Two</li></ul>', '• One\n• Two'],
    ['keeps an exponent distinct from its base', '10<sup>6</sup> m<sup>2</sup>', '10⁶ m²'],
    ['removes scripts and styles', '<style>p{}</style>Text<script>run()</script>', 'Text'],
    ['keeps a comparison sign', 'under < 5 and &gt; 2', 'under < 5 and > 2'],
    ['drops a truncated tag', 'Text <a href="https://exa', 'Text'],
    ['returns an empty string for markup alone', '<p><span></span></p>', ''],
  ])('%s', (_title, html, expected) => {
    expect(convertHtmlToText(html)).toBe(expected);
  });

  test('keeps each table row as a line, with its cells separated', () => {
    const html =
      'Before<TableWrapper><table><tr><th><p>Year</p></th><th><p>Total</p></th></tr>\n\n' +
      '<tr><td>2025</td>\n\n<td><p>1</p><p>2</p></td></tr></table></TableWrapper>After';

    expect(convertHtmlToText(html)).toBe('Before\nYear | Total\n2025 | 1 2\nAfter');
  });

  test('never returns a raw tag', () => {
    const fragment = fc.constantFrom(
      ...['p', 'em', 'tr', 'td', 'QNum', 'li', 'sup'].flatMap((name) => [`<${name}>`, `</${name}>`]),
      'word ',
      '\r\n\r\n',
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
        expect(convertHtmlToText(fragments.join(''))).not.toMatch(/[<>]/);
      }),
      { seed: 1 },
    );
  });
});

describe('convertHtmlToExcerpt', () => {
  test('returns short text whole, on one line', () => {
    expect(convertHtmlToExcerpt('<p>One</p><p>Two</p>')).toBe('One Two');
  });

  test('truncates long text after a whole word', () => {
    expect(convertHtmlToExcerpt('seventeen '.repeat(500))).toMatch(/^(seventeen ){17}seventeen…$/);
  });

  test('reads past markup that fills the first prefix', () => {
    expect(convertHtmlToExcerpt(`${'<span class="column-number"></span>'.repeat(100)}Text`)).toBe('Text');
  });
});
