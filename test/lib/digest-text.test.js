import { countMemberVotes } from '@/lib/digest-figures';
import { buildShareParts, describeMemberWeek, describeMissingVotes } from '@/lib/digest-text';
import { createDigest, createSitting, createSummary } from '../support/digest-fixtures';

test.each([
  [{ isRecess: true }, true, 'Parliament not sitting this week'],
  [{ isRecess: true }, false, 'Parliament did not sit that week'],
  [{}, true, 'No votes yet this week'],
  [{}, false, 'No votes that week'],
  [{ asOf: '2026-09-07' }, false, 'No votes by 7 September 2026'],
  [{ isRecess: true, billSittings: [createSitting()] }, true, 'No votes yet this week'],
  [{ failedSources: ['lords'] }, true, 'No Commons votes yet this week'],
])('describes %j with isCurrentWeek=%s as "%s"', (inputs, isCurrentWeek, expected) => {
  expect(describeMissingVotes(createDigest(inputs), isCurrentWeek)).toBe(expected);
});

test.each([
  [['aye', 'absent', 'teller_no'], 'Took part in 2 of 3 Commons votes'],
  [['aye', 'unknown', null], 'Took part in at least 1 of 2 Commons votes'],
  [['absent', 'absent'], 'No vote recorded in 2 Commons votes'],
  [['unknown'], 'Their votes aren’t in this record'],
  [[null], 'Elected on 1 October 2026, after these votes'],
])('describes the votes %j as "%s"', (votes, expected) => {
  const digest = createDigest({ divisions: [createSummary()] });

  expect(describeMemberWeek({ startDate: '2026-10-01' }, digest, countMemberVotes(votes))).toBe(expected);
});

describe('buildShareParts', () => {
  const buildText = (inputs) =>
    buildShareParts(createDigest({ divisions: [createSummary()], ...inputs })).join('\n\n');

  test('a short week is one post with no number', () => {
    expect(buildText().split('\n\n')).toEqual([
      'The week in Parliament, 7–13 September 2026\n1 Commons vote',
      'Sample Motion\nAye wins · Aye 300, No 100 · Commons ID 1',
      'From the official record as of 14 September 2026, via Greenbench.',
    ]);
  });

  test('qualifies the total of an unfinished week', () => {
    expect(buildText({ asOf: '2026-09-09' })).toContain('1 Commons vote so far');
  });

  test('states no total for partial facts', () => {
    expect(buildText({ partialSources: ['commons'] })).not.toContain('Commons vote');
  });

  test('a long title keeps its result and identifier', () => {
    expect(buildText({ divisions: [createSummary({ id: 2463, title: 'Long '.repeat(80) })] })).toContain(
      '…\nAye wins · Aye 300, No 100 · Commons ID 2463',
    );
  });
});
