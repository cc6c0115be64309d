import { selectKeyDivisions } from '@/lib/key-divisions';
import { createSummary } from '../support/digest-fixtures';

const selectIds = (...fieldsList) =>
  selectKeyDivisions(fieldsList.map((fields, index) => createSummary({ id: index + 1, ...fields }))).map(
    ({ id }) => id,
  );

const TWELVE_AMENDMENTS = Array.from({ length: 12 }, (_, index) => ({
  title: `Health Bill Report Stage: Amendment ${index}`,
  noCount: 290 - index,
}));

test('a reading of a whole bill ranks above a closer vote', () => {
  expect(
    selectIds({ title: 'Motion', noCount: 299 }, { title: 'Rail Bill: Third Reading', noCount: 10 }),
  ).toEqual([2, 1]);
});

test('a reasoned amendment is not a reading', () => {
  expect(
    selectIds(
      { title: 'Motion', noCount: 299 },
      { title: 'Rail Bill: Reasoned Amendment to Second Reading' },
    ),
  ).toEqual([1, 2]);
});

test('with equal turnout the closer vote ranks first', () => {
  expect(
    selectIds({ title: 'A', ayeCount: 400, noCount: 100 }, { title: 'B', ayeCount: 240, noCount: 260 }),
  ).toEqual([2, 1]);
});

test('with equal margins the larger turnout ranks first', () => {
  expect(
    selectIds({ title: 'A', ayeCount: 50, noCount: 40 }, { title: 'B', ayeCount: 300, noCount: 290 }),
  ).toEqual([2, 1]);
});

test('twelve amendments to one bill exclude no other subject', () => {
  const others = ['A', 'B', 'C', 'D'].map((title, index) => ({ title, noCount: 20 - index }));

  expect(selectIds(...TWELVE_AMENDMENTS, ...others)).toEqual([1, 13, 14, 15, 16]);
});

test('one bill has at most two key divisions', () => {
  expect(selectIds(...TWELVE_AMENDMENTS)).toEqual([1, 2]);
});

test('the selection does not depend on the order of the input', () => {
  const divisions = Array.from({ length: 8 }, (_, id) => createSummary({ id, title: `Motion ${id}` }));

  expect(selectKeyDivisions([...divisions].reverse())).toEqual(selectKeyDivisions(divisions));
});
