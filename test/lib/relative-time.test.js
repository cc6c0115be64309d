import { formatRelativeTime } from '@/lib/relative-time';

const NOW_MS = new Date(2027, 2, 10, 0, 30).getTime();

test.each([
  ['Today at 00:05', new Date(2027, 2, 10, 0, 5)],
  ['Yesterday at 23:40', new Date(2027, 2, 9, 23, 40)],
  ['8 Mar 2027 at 09:05', new Date(2027, 2, 8, 9, 5)],
  ['11 Mar 2027 at 09:05', new Date(2027, 2, 11, 9, 5)],
])('returns %s', (expectedText, localDate) => {
  expect(formatRelativeTime(localDate.getTime(), NOW_MS)).toBe(expectedText);
});
