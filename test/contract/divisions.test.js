import {
  parseCommonsDivision,
  parseCommonsDivisionPage,
  parseCommonsMemberVotePage,
} from '@/api/commons-votes';
import { parseLordsDivision, parseLordsDivisionPage } from '@/api/lords-votes';
import { getMemberVote } from '@/lib/division';
import { listVoters } from '@/lib/division-voters';
import { computeReplayLayout } from '@/lib/replay-layout';
import { encodeRecord } from '@/store/record-format';
import { buildDivision, buildDivisionBody, ROSTER } from '../support/division-fixtures';
import { splitVoters } from '../support/mock-divisions';
import { listDotPositions, listTallies } from '../support/replay-frames';
import { listFieldPaths, readFacts, readSample } from './reference';

const commonsDivision = parseCommonsDivision(readSample('commonsvotes/division'));
const lordsDivision = parseLordsDivision(readSample('lordsvotes/division'));

describe('recorded responses', () => {
  test('a Commons division has its official figures', () => {
    expect(commonsDivision).toMatchObject({
      id: 2406,
      number: 55,
      date: '2026-07-13',
      ayeCount: 264,
      noCount: 90,
    });
  });

  test('a Lords division has its authoritative figures', () => {
    expect(lordsDivision).toMatchObject({
      id: 3472,
      date: '2025-11-24',
      ayeCount: 200,
      noCount: 244,
      result: 'no',
    });
  });

  test('a Commons teller is a teller', () => {
    expect(getMemberVote(commonsDivision, 5167)).toBe('teller_aye');
  });

  test('a Commons search page parses', () => {
    expect(parseCommonsDivisionPage(readSample('commonsvotes/search'))[0]).toMatchObject({
      id: 2411,
      result: 'aye',
    });
  });

  test('a member voting page parses', () => {
    expect(parseCommonsMemberVotePage(readSample('commonsvotes/membervoting'))[0]).toMatchObject({
      division: { id: 2425 },
      vote: 'no',
    });
  });

  test('every party name but Deputy Speaker maps to a party of the roster', () => {
    const parties = [commonsDivision, lordsDivision].flatMap((division) =>
      listVoters(division, ROSTER).map(({ party }) => party),
    );

    const unlistedNames = parties.filter(({ id }) => !ROSTER.partiesById.has(id)).map(({ name }) => name);
    expect(new Set(unlistedNames)).toEqual(new Set(['Deputy Speaker']));
  });

  test.each([commonsDivision, lordsDivision, ...parseLordsDivisionPage(readSample('lordsvotes/search'))])(
    '$house division $id is cached in at most 25 kB',
    (division) => {
      expect(encodeRecord(division, { savedAtMs: 0, isPinned: false }).header.byteCount).toBeLessThanOrEqual(
        25_000,
      );
    },
  );
});

test.each(['commons', 'lords'])('the mock sends only the recorded fields of a %s division', (house) => {
  const body = buildDivisionBody({ house, ...splitVoters({ house, ayeCount: 50, noCount: 50 }) });

  expect(listFieldPaths(readSample(`${house}votes/division`))).toEqual(
    expect.arrayContaining(listFieldPaths(body)),
  );
});

const commonsFacts = readFacts('divisions-commons').divisions.map((facts) => ({
  house: 'commons',
  id: facts.id,
  date: facts.date,
  ayeIds: facts.ayes,
  noIds: facts.noes,
  ayeTellerIds: facts.ayeTellers ?? [],
  noTellerIds: facts.noTellers ?? [],
  ayeCount: facts.ayeCount ?? facts.ayes.length,
  noCount: facts.noCount ?? facts.noes.length,
}));
const lordsFacts = readFacts('divisions-lords')
  .divisions.filter(({ contents }) => contents)
  .map((facts) => ({
    house: 'lords',
    id: facts.id,
    date: facts.date,
    ayeIds: facts.contents,
    noIds: facts.notContents,
    ayeTellerIds: facts.contentTellers ?? [],
    noTellerIds: facts.notContentTellers ?? [],
    ayeCount: facts.contentCount ?? facts.contents.length,
    noCount: facts.notContentCount ?? facts.notContents.length,
  }));

describe.each([...commonsFacts, ...lordsFacts])('the replay of $house division $id', (facts) => {
  const division = buildDivision(facts);
  const layout = computeReplayLayout(division, listVoters(division, ROSTER));
  const tallies = [listTallies(layout.lobbies.aye), listTallies(layout.lobbies.no)];

  test('has a tally that never falls', () => {
    expect(tallies.flatMap((values) => values.filter((value, frame) => value < values[frame - 1]))).toEqual(
      [],
    );
  });

  test('ends on the record', () => {
    expect(tallies.map((values) => values.at(-1))).toEqual([facts.ayeCount, facts.noCount]);
  });

  test('ends with each name in a position of its own', () => {
    const nameCount =
      new Set([...facts.ayeIds, ...facts.ayeTellerIds]).size +
      new Set([...facts.noIds, ...facts.noTellerIds]).size;

    expect(new Set(listDotPositions(layout, 1).map(({ x, y }) => `${x},${y}`)).size).toBe(nameCount);
  });
});
