import fc from 'fast-check';
import { PARTY_IDS } from '@/constants/parties';
import { buildChamber } from '@/lib/chamber';
import { searchSeats } from '@/lib/chamber-search';
import { HEXHAM_MP } from '../support/known-records';
import { buildSnapshotRoster } from '../support/snapshot-roster';

const roster = buildSnapshotRoster();
const { seats } = buildChamber(roster, 'commons');
const listMatchTexts = (query) =>
  searchSeats(seats, query).matches.map(({ title, subtitle }) => `${title} ${subtitle}`);

test.each([
  ['ynys mon', 'Ynys Môn'],
  ['glyndwr', 'Glyndŵr'],
  ['queens park', "Queen's Park"],
  ['sinn fein', 'Sinn Féin'],
  ['o’hara', "O'Hara"],
  ['ohara', "O'Hara"],
  ['o hara', "O'Hara"],
  ['argyll bute &', 'Argyll, Bute'],
  ['stoke on trent', 'Stoke-on-Trent'],
  ['  HEXHAM\u00a0', 'Hexham'],
  ['hexham labour', HEXHAM_MP.name],
  ['co-op', '(Co-op)'],
])('query=%j matches %j', (query, expectedText) => {
  expect(listMatchTexts(query)).toContainEqual(expect.stringContaining(expectedText));
});

test.each([
  ['Con', PARTY_IDS.conservative],
  ['Tory', PARTY_IDS.conservative],
  ['tories', PARTY_IDS.conservative],
  ['Lib Dem', PARTY_IDS.liberalDemocrat],
  ['lib-dems', PARTY_IDS.liberalDemocrat],
  ['LD', PARTY_IDS.liberalDemocrat],
  ['Labour', PARTY_IDS.labour],
  ['the labour party', PARTY_IDS.labour],
  ['green', PARTY_IDS.green],
  ['reform', PARTY_IDS.reform],
])('query=%j matches exactly the seats of partyId=%d', (query, partyId) => {
  expect(searchSeats(seats, query).matches).toEqual(seats.filter(({ party }) => party?.id === partyId));
});

test('lists a Labour MP called Connor separately from the party "Con"', () => {
  const { otherMatches } = searchSeats(seats, 'Con');

  expect(otherMatches.map(({ title }) => title)).toContainEqual(expect.stringMatching(/^Connor /));
});

test.each(['commons', 'lords'])(
  'the name of each party in house=%s selects its listed seat count',
  (house) => {
    const chamber = buildChamber(roster, house);

    const matchCounts = chamber.partyCounts.map(
      ({ name }) => searchSeats(chamber.seats, name).matches.length,
    );

    expect(matchCounts).toEqual(chamber.partyCounts.map(({ seatCount }) => seatCount));
  },
);

test('finds every member by the words of their name in any order', () => {
  const seatAndWords = fc.constantFrom(...seats).chain((seat) => {
    const words = seat.title.split(' ');
    return fc.tuple(fc.constant(seat), fc.shuffledSubarray(words, { minLength: words.length }));
  });

  fc.assert(
    fc.property(seatAndWords, ([seat, words]) => searchSeats(seats, words.join(' ')).matches.includes(seat)),
    { seed: 1, numRuns: 300 },
  );
});

test.each(['&', '🗳️', '.*'])('matches nothing for query=%j, which has no letters', (query) => {
  expect(listMatchTexts(query)).toEqual([]);
});
