import { execFileSync } from 'node:child_process';
import { formatWeekRange, getWeekYear, isRecessWeek, listWeekStarts } from '@/lib/week';

const WEEKS_BY_INSTANT = {
  // London's midnight in winter and in summer.
  '2027-01-10T23:59:59Z': ['2027-01-04', '2027-01-10'],
  '2027-01-11T00:00:00Z': ['2027-01-11', '2027-01-17'],
  '2026-07-12T22:59:59Z': ['2026-07-06', '2026-07-12'],
  '2026-07-12T23:00:00Z': ['2026-07-13', '2026-07-19'],
  // London's clocks go forward on 29 March and back on 25 October.
  '2026-03-29T22:59:59Z': ['2026-03-23', '2026-03-29'],
  '2026-03-29T23:00:00Z': ['2026-03-30', '2026-04-05'],
  '2026-10-25T23:59:59Z': ['2026-10-19', '2026-10-25'],
  '2026-10-26T00:00:00Z': ['2026-10-26', '2026-11-01'],
  // Los Angeles changes its clocks on 8 March, and Auckland on 27 September.
  '2026-03-08T12:00:00Z': ['2026-03-02', '2026-03-08'],
  '2026-09-27T12:00:00Z': ['2026-09-21', '2026-09-27'],
};

test.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'the week changes at midnight in London on a device in %s',
  (timeZone) => {
    const scriptArguments = [require.resolve('../support/print-weeks'), ...Object.keys(WEEKS_BY_INSTANT)];

    const output = execFileSync(
      process.execPath,
      [require.resolve('tsx/cli'), '--tsconfig', 'jsconfig.json', ...scriptArguments],
      { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
    );

    expect(JSON.parse(output)).toEqual({ timeZone, weeks: Object.values(WEEKS_BY_INSTANT) });
  },
);

test('lists weeks backwards across a year boundary', () => {
  expect(listWeekStarts('2027-01-04', 3)).toEqual(['2027-01-04', '2026-12-28', '2026-12-21']);
});

test.each([
  ['2026-09-07', '7–13 September'],
  ['2026-11-30', '30 Nov – 6 Dec'],
])('formats the week of %s as %s', (weekStart, expected) => {
  expect(formatWeekRange(weekStart)).toBe(expected);
});

test('a week that spans two years has the later year', () => {
  expect(getWeekYear('2026-12-28')).toBe('2027');
});

describe('isRecessWeek', () => {
  const commonsRecess = { house: 'commons', startDate: '2026-12-18', endDate: '2027-01-04' };
  const lordsRecess = { ...commonsRecess, house: 'lords' };

  test('is true when both Houses are in recess from Monday to Friday', () => {
    expect(isRecessWeek('2026-12-21', [commonsRecess, lordsRecess])).toBe(true);
  });

  test('is false when one House sits', () => {
    expect(isRecessWeek('2026-12-21', [commonsRecess])).toBe(false);
  });

  test.each(['2026-12-14', '2027-01-04'])(
    'is false for the week of %s, which is partly in recess',
    (weekStart) => {
      expect(isRecessWeek(weekStart, [commonsRecess, lordsRecess])).toBe(false);
    },
  );
});
