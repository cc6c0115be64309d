import * as v from 'valibot';
import { buildSearchFilters, DebateSearchSchema, getDefaultSearchValues } from '@/lib/debate-search';

const TODAY = '2026-10-21';

const parseForm = (values) =>
  v.safeParse(DebateSearchSchema, { ...getDefaultSearchValues(TODAY), query: 'canal', ...values });
const getFilters = (values) => buildSearchFilters(parseForm(values).output, TODAY);

test.each([
  ['2 characters', 'ab'],
  ['200 characters', 'a'.repeat(200)],
  ['200 emoji', '🚌'.repeat(200)],
])('accepts a query of %s', (_, query) => {
  expect(parseForm({ query }).success).toBe(true);
});

test.each(['', '  a  ', '🚌'])('rejects query=%j as too short', (query) => {
  expect(parseForm({ query }).issues[0].message).toBe('Enter at least 2 characters.');
});

test.each([201, 100_000])('rejects a query of %i characters as too long', (length) => {
  expect(parseForm({ query: 'a'.repeat(length) }).issues[0].message).toMatch('200 characters or fewer');
});

test('normalizes whitespace and curly quotes', () => {
  expect(getFilters({ query: ' “children’s\u00a0 homes”\n' }).searchTerm).toBe('"children\'s homes"');
});

test('reports an end date before the start date at endDate', () => {
  const { issues } = parseForm({ period: 'custom', startDate: '2026-10-02', endDate: '2026-10-01' });

  expect(issues.map(v.getDotPath)).toEqual(['endDate']);
});

test.each([
  ['any', {}],
  ['month', { startDate: '2026-09-21', endDate: TODAY }],
  ['year', { startDate: '2025-10-21', endDate: TODAY }],
  ['custom', { startDate: '2026-03-02', endDate: '2026-03-02' }],
])('converts period=%s to its date range', (period, expected) => {
  expect(getFilters({ period, startDate: '2026-03-02', endDate: '2026-03-02' })).toEqual({
    searchTerm: 'canal',
    ...expected,
  });
});
