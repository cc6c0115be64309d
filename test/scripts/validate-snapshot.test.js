import { loadSnapshotConstituencies, loadSnapshotRoster } from '@/store/snapshot';
import { findSnapshotAgeError } from '../../scripts/snapshot/snapshot-age';
import { validateByteCount, validateMembership } from '../../scripts/snapshot/validate-snapshot';

function createMembership() {
  return {
    roster: loadSnapshotRoster(),
    constituencies: loadSnapshotConstituencies(),
    geography: loadSnapshotConstituencies(),
  };
}

test('accepts the bundled snapshot', () => {
  expect(() => validateMembership(createMembership())).not.toThrow();
});

test.each([
  ['649 distinct ids', ({ constituencies }) => constituencies.splice(0, 1, constituencies[1])],
  ['no row in constituency-geography.json', ({ geography }) => geography.pop()],
  ['duplicate hex cell', ({ geography }) => geography.splice(0, 1, { ...geography[1], id: geography[0].id })],
  ['unknown partyId', ({ roster }) => Object.assign(roster.members[0], { partyId: -1 })],
])('rejects a snapshot with %s', (expectedMessage, corruptMembership) => {
  const membership = createMembership();
  corruptMembership(membership);

  expect(() => validateMembership(membership)).toThrow(expectedMessage);
});

test('rejects a snapshot above 900 kB', () => {
  expect(() => validateByteCount(900_001)).toThrow('expected at most 900000');
});

test.each(['2027-01-04', '2027-01-11'])('a snapshot of %s can be released on 2027-01-11', (asOf) => {
  expect(findSnapshotAgeError({ asOf, today: '2027-01-11' })).toBeNull();
});

test.each(['2027-01-03', '2027-01-12'])('a snapshot of %s cannot be released on 2027-01-11', (asOf) => {
  expect(findSnapshotAgeError({ asOf, today: '2027-01-11' })).toContain('npm run data:refresh');
});
