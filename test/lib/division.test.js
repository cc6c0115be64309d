import {
  compareDivisions,
  computeDivisionResult,
  formatDivisionDetails,
  getDisplayedVote,
  getMemberVote,
  getResultLabel,
  getVoteLabel,
} from '@/lib/division';
import { formatMargin, getCountNote } from '@/lib/division-notes';
import { listVoters } from '@/lib/division-voters';
import { buildDivision, ROSTER } from '../support/division-fixtures';
import { BATH_MP, HEXHAM_MP } from '../support/known-records';
import { splitVoters } from '../support/mock-divisions';

describe('computeDivisionResult', () => {
  test.each([
    ['aye', 'commons', 'Sample Bill: Second Reading', 300, 250],
    ['no', 'commons', 'Sample Bill: Second Reading', 250, 251],
    ['tied', 'commons', 'Sample Bill: Second Reading', 310, 310],
    ['tied', 'lords', 'Sample Bill', 184, 184],
    ['threshold_not_met', 'commons', 'Closure motion', 99, 3],
    ['threshold_not_met', 'commons', 'Sample Bill: Second Reading - Closure', 64, 12],
    ['aye', 'commons', 'Closure motion', 100, 3],
    ['no', 'commons', 'Closure motion', 12, 36],
    ['aye', 'commons', 'Opposition Day: Bank branch closure', 64, 12],
    ['aye', 'commons', 'Disclosure motion', 64, 12],
    ['aye', 'lords', 'Closure motion', 64, 12],
    ['inquorate', 'commons', 'Sample Bill: Second Reading', 30, 4],
    ['inquorate', 'commons', 'Closure motion', 17, 17],
    ['no', 'commons', 'Motion to sit in private', 0, 35],
    ['inquorate', 'lords', 'Sample Bill [HL]', 20, 9],
    ['inquorate', 'lords', 'Sample Regulations 2026', 20, 9],
    ['aye', 'lords', 'Sample Bill [HL]', 20, 10],
    ['aye', 'lords', 'Motion to adjourn', 20, 9],
  ])('returns %s for %s "%s" at %i to %i', (expectedResult, house, title, ayeCount, noCount) => {
    expect(computeDivisionResult({ house, title, ayeCount, noCount })).toBe(expectedResult);
  });
});

describe('labels', () => {
  test.each([
    ['commons', 'aye', 'Aye wins'],
    ['lords', 'no', 'Not Content wins'],
    ['commons', 'tied', 'Tied'],
    ['commons', 'threshold_not_met', 'Not carried: closure needs 100 Ayes'],
    ['lords', 'inquorate', 'Too few voted to decide'],
  ])('labels the %s result %s as "%s"', (house, result, expectedLabel) => {
    expect(getResultLabel({ house, result })).toBe(expectedLabel);
  });

  test('labels an Aye in the Lords as Content', () => {
    expect(getVoteLabel('aye', 'lords')).toBe('Content');
  });

  test('omits the number of a provisional division', () => {
    expect(formatDivisionDetails({ id: 2500, number: null, date: '2026-11-30' })).toBe(
      '30 Nov 2026 · ID 2500',
    );
  });

  test('gives no margin for a closure that was not carried', () => {
    expect(formatMargin({ result: 'threshold_not_met', ayeCount: 64, noCount: 12 })).toBeNull();
  });

  test('gives no margin figure for a provisional count', () => {
    expect(formatMargin({ result: 'aye', ayeCount: 64, noCount: 12, isProvisional: true })).toBe(
      'provisional',
    );
  });

  test('has no count note when the names match the figures and tellers are excluded', () => {
    const division = buildDivision({
      ...splitVoters({ ayeCount: 40, noCount: 0 }),
      noTellerIds: [BATH_MP.id],
    });

    expect(getCountNote(division, listVoters(division, ROSTER))).toBeNull();
  });
});

describe('votes', () => {
  const member = ROSTER.membersById.get(HEXHAM_MP.id);

  test.each([
    ['aye', { ayeIds: [member.id] }],
    ['no', { noIds: [member.id] }],
    ['both', { ayeIds: [member.id], noIds: [member.id] }],
    ['teller_aye', { ayeTellerIds: [member.id] }],
    ['teller_no', { noTellerIds: [member.id] }],
    ['absent', { ayeIds: [BATH_MP.id] }],
  ])('getMemberVote returns %s', (expectedVote, fields) => {
    expect(getMemberVote(buildDivision(fields), member.id)).toBe(expectedVote);
  });

  test('a member whom a provisional division does not name is unknown', () => {
    expect(getDisplayedVote({ ...buildDivision({}), isProvisional: true }, member)).toBe('unknown');
  });

  test('a member who is in no list of a division, not even its non-voters, is unlisted', () => {
    expect(getDisplayedVote(buildDivision({}), { ...member, id: 99_999 })).toBe('unlisted');
  });

  test('a member has no vote to show before their startDate', () => {
    expect(getDisplayedVote(buildDivision({ date: '2020-01-06' }), member)).toBeNull();
  });

  test.each(['startDate', 'endDate'])('a member has no missed vote on their %s', (fieldName) => {
    const division = buildDivision({});

    expect(getDisplayedVote(division, { ...member, [fieldName]: division.date })).toBeNull();
  });

  test('a member has no vote to show after their endDate', () => {
    expect(getDisplayedVote(buildDivision({}), { ...member, endDate: '2026-01-01' })).toBeNull();
  });

  test('an MP has no vote to show in a Lords division', () => {
    expect(getDisplayedVote(buildDivision({ house: 'lords' }), member)).toBeNull();
  });

  test('a vote from an earlier membership is shown', () => {
    expect(getDisplayedVote(buildDivision({ date: '2020-01-06', noIds: [member.id] }), member)).toBe('no');
  });
});

test('compareDivisions orders by date, then number, whatever the ids', () => {
  const divisions = [
    { id: 3, date: '2026-10-20', number: 7 },
    { id: 2, date: '2026-10-21', number: 8 },
    { id: 1, date: '2026-10-21', number: 9 },
  ];

  expect(divisions.sort(compareDivisions).map(({ number }) => number)).toEqual([9, 8, 7]);
});
