import { computeHexLayout, HEX_SPACING, shortenConstituencyName } from '@/lib/hex-map';

test('shifts a negative odd row east and draws a higher row further north', () => {
  const [evenCell, oddCell] = computeHexLayout([
    { hexColumn: 50, hexRow: -2 },
    { hexColumn: 50, hexRow: -1 },
  ]).cells;

  expect(oddCell.x - evenCell.x).toBe(HEX_SPACING / 2);
  expect(oddCell.y).toBeLessThan(evenCell.y);
});

test.each([
  ['Hexham', 'Hexham'],
  ['Leeds North West', 'Leeds N W'],
  ['Stoke-on-Trent Central', 'Stoke on\nTrent C'],
  ['Birmingham Hall Green and Moseley', 'Birmingham\nHall Green\n& Moseley'],
  ['Inverness, Skye and West Ross-shire', 'Inverness\nSkye & W\nRoss shire'],
  ['Wolverhampton West', 'Wolverha…\nW'],
])('shortens %j to %j', (name, expectedLabel) => {
  expect(shortenConstituencyName(name)).toBe(expectedLabel);
});
