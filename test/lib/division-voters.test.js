import { parseCommonsDivision } from '@/api/commons-votes';
import { PARTY_IDS, UNKNOWN_PARTY } from '@/constants/parties';
import {
  computePartyBreakdown,
  getPartyAbsenceReason,
  listDissenters,
  listVoters,
} from '@/lib/division-voters';
import { buildDivision, buildDivisionBody, ROSTER } from '../support/division-fixtures';
import { DEPUTY_SPEAKER, HEXHAM_MP, SINN_FEIN_MP, SPEAKER } from '../support/known-records';
import { listVoterIds } from '../support/mock-divisions';

const LABOUR_IDS = listVoterIds('commons', { partyId: PARTY_IDS.labour });
const LABOUR_PEER_IDS = listVoterIds('lords', { partyId: PARTY_IDS.labour });

const findVoter = (division, memberId) => listVoters(division, ROSTER).find(({ id }) => id === memberId);
const listPartyRows = (fields) => computePartyBreakdown(listVoters(buildDivision(fields), ROSTER));
const listDissenterIds = (division) =>
  listDissenters(division, listVoters(division, ROSTER)).map(({ id }) => id);

describe('listVoters', () => {
  test('uses the party on the day', () => {
    const division = buildDivision({ ayeIds: [HEXHAM_MP.id], partyIds: { [HEXHAM_MP.id]: PARTY_IDS.green } });

    expect(findVoter(division, HEXHAM_MP.id).party.id).toBe(PARTY_IDS.green);
  });

  test('names a voter who is in no roster', () => {
    expect(findVoter(buildDivision({ ayeIds: [99_999] }), 99_999).name).toBe('Sample Former Member');
  });

  test('keeps the name and color of a party that no longer exists', () => {
    const body = buildDivisionBody({ ayeIds: [HEXHAM_MP.id] });
    Object.assign(body.Ayes[0], { Party: 'Sample Party', PartyColour: '123456' });

    expect(findVoter(parseCommonsDivision(body), HEXHAM_MP.id).party).toMatchObject({
      name: 'Sample Party',
      color: '#123456',
    });
  });

  test('keeps the name on the day of an MP who is now a peer', () => {
    const body = buildDivisionBody({ ayeIds: [LABOUR_PEER_IDS[0]] });
    body.Ayes[0].Name = 'Sample Commoner';

    expect(findVoter(parseCommonsDivision(body), LABOUR_PEER_IDS[0]).name).toBe('Sample Commoner');
  });

  test('seats the unnamed MPs of a provisional division as unknown', () => {
    const division = { ...buildDivision({}), voterGroups: [], isProvisional: true };

    expect(findVoter(division, HEXHAM_MP.id).vote).toBe('unknown');
  });

  test('lists only the voters in the Lords', () => {
    expect(
      listVoters(buildDivision({ house: 'lords', ayeIds: LABOUR_PEER_IDS.slice(0, 40) }), ROSTER),
    ).toHaveLength(40);
  });
});

describe('getPartyAbsenceReason', () => {
  test.each([
    [SPEAKER, /^The Speaker/],
    [DEPUTY_SPEAKER, /^Deputy Speakers/],
    [SINN_FEIN_MP, /^Sinn Féin/],
  ])('has a reason for $name', ({ id }, expectedReason) => {
    expect(getPartyAbsenceReason(findVoter(buildDivision({}), id).party)).toMatch(expectedReason);
  });

  test('has none for another MP', () => {
    expect(getPartyAbsenceReason(findVoter(buildDivision({}), HEXHAM_MP.id).party)).toBeNull();
  });
});

describe('computePartyBreakdown', () => {
  test('counts Labour and Co-op members as one party', () => {
    expect(listPartyRows({ ayeIds: LABOUR_IDS })[0].ayeCount).toBe(LABOUR_IDS.length);
  });

  test('counts a member in both lobbies on each side', () => {
    expect(listPartyRows({ ayeIds: [HEXHAM_MP.id], noIds: [HEXHAM_MP.id] })[0]).toMatchObject({
      ayeCount: 1,
      noCount: 1,
    });
  });

  test.each([
    ['commons', LABOUR_IDS, 1],
    ['lords', LABOUR_PEER_IDS, 2],
  ])('follows the rule for tellers in the %s', (house, [voterId, tellerId], expectedCount) => {
    expect(listPartyRows({ house, ayeIds: [voterId], ayeTellerIds: [tellerId] })[0].ayeCount).toBe(
      expectedCount,
    );
  });
});

describe('listDissenters', () => {
  const [firstId, ...otherIds] = LABOUR_IDS;

  test('returns the smaller side of a party', () => {
    expect(listDissenterIds(buildDivision({ ayeIds: otherIds, noIds: [firstId] }))).toEqual([firstId]);
  });

  test.each([
    ['an even split', { ayeIds: [otherIds[0]], noIds: [firstId] }],
    ['the only voter of a party', { noIds: [firstId] }],
    ['a member in both lobbies', { ayeIds: LABOUR_IDS, noIds: [firstId] }],
    ['a teller for the other side', { ayeIds: otherIds, noTellerIds: [firstId] }],
  ])('excludes %s', (_, fields) => {
    expect(listDissenterIds(buildDivision(fields))).toEqual([]);
  });

  test.each([
    ['commons', 'independent'],
    ['lords', 'crossbench'],
    ['lords', 'nonAffiliated'],
    ['lords', 'bishops'],
  ])('excludes %s %s members', (house, partyKey) => {
    const [noId, ...ayeIds] = listVoterIds(house, { partyId: PARTY_IDS[partyKey] });

    expect(listDissenterIds(buildDivision({ house, ayeIds, noIds: [noId] }))).toEqual([]);
  });

  test('excludes voters whose party is not listed', () => {
    const division = buildDivision({ ayeIds: otherIds, noIds: [firstId] });
    const parties = [{ name: UNKNOWN_PARTY.name, color: null }];
    const voterGroups = division.voterGroups.map((group) => ({ ...group, partyName: UNKNOWN_PARTY.name }));

    expect(listDissenterIds({ ...division, parties, voterGroups })).toEqual([]);
  });

  test('returns none for a provisional division', () => {
    const division = { ...buildDivision({ ayeIds: otherIds, noIds: [firstId] }), isProvisional: true };

    expect(listDissenterIds(division)).toEqual([]);
  });
});
