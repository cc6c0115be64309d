import { createClock } from '@/services/clock';

test.each([
  ['2026-10-24T23:30:00Z', '2026-10-25'],
  ['2026-10-25T23:30:00Z', '2026-10-25'],
  ['2027-01-01T00:00:00Z', '2027-01-01'],
])('the London date at %s is %s', (timestamp, expectedDate) => {
  expect(createClock(() => Date.parse(timestamp)).getToday()).toBe(expectedDate);
});
