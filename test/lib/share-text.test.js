import fc from 'fast-check';
import { MAX_PART_LENGTH, splitShareText } from '@/lib/share-text';

const PROPERTY_OPTIONS = { seed: 280, numRuns: 200 };
const PART_NUMBER = /\n\n\((\d+)\/(\d+)\)$/;

const titleArbitrary = fc.string({
  unit: fc.constantFrom('a', 'B', ' ', 'ô', '’', '🗳'),
  maxLength: 400,
  size: 'max',
});
const createItem = (title, index) => `Bill ${title}\nAye 300, No 250 · ID ${index}`;
const createItemsArbitrary = (minLength, maxLength) =>
  fc.array(titleArbitrary, { minLength, maxLength, size: 'max' }).map((titles) => titles.map(createItem));
const extractItems = (parts) => parts.flatMap((part) => part.replace(PART_NUMBER, '').split('\n\n'));

describe.each([
  { description: 'a few items', itemsArbitrary: createItemsArbitrary(1, 9) },
  { description: 'ten or more parts', itemsArbitrary: createItemsArbitrary(30, 160) },
])('with $description', ({ itemsArbitrary }) => {
  const assertProperty = (checkParts) =>
    fc.assert(
      fc.property(itemsArbitrary, (items) => checkParts(splitShareText(items), items)),
      PROPERTY_OPTIONS,
    );

  test('no part exceeds 280 characters', () => {
    assertProperty((parts) => {
      expect(Math.max(...parts.map((part) => part.length))).toBeLessThanOrEqual(MAX_PART_LENGTH);
    });
  });

  test('every result and identifier appears once, in order', () => {
    const getDetails = (item) => item.split('\n')[1];
    assertProperty((parts, items) => {
      expect(extractItems(parts).map(getDetails)).toEqual(items.map(getDetails));
    });
  });

  test('every title is whole or a prefix with an ellipsis', () => {
    assertProperty((parts, items) => {
      const titles = extractItems(parts).map((item) => item.split('\n')[0].replace(/…$/, ''));
      expect(titles.every((title, index) => items[index].startsWith(title))).toBe(true);
    });
  });

  test('no surrogate pair is split', () => {
    assertProperty((parts) => {
      expect(parts.every((part) => part.isWellFormed())).toBe(true);
    });
  });
});

test.each([2, 9, 10, 99, 100])('numbers each of %i parts within the length limit', (partCount) => {
  const parts = splitShareText(Array(partCount).fill('a'.repeat(300)));

  expect(parts.map((part) => PART_NUMBER.exec(part).slice(1).map(Number))).toEqual(
    parts.map((_, index) => [index + 1, partCount]),
  );
  expect(parts.at(-1)).toHaveLength(MAX_PART_LENGTH);
});

test('a single part of exactly 280 characters has no number', () => {
  const items = ['a'.repeat(139), 'b'.repeat(139)];

  expect(splitShareText(items)).toEqual([items.join('\n\n')]);
});

test('an item that fits in a part is not truncated to fill the previous one', () => {
  const items = ['a'.repeat(200), 'b'.repeat(200)];

  expect(extractItems(splitShareText(items))).toEqual(items);
});

test('an item whose details alone exceed the limit still fits', () => {
  expect(splitShareText([`Title\n${'a'.repeat(400)}`])[0]).toHaveLength(MAX_PART_LENGTH);
});

test('returns no part for no items', () => {
  expect(splitShareText([])).toEqual([]);
});
