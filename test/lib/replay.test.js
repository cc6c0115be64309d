import fc from 'fast-check';
import { listVoters } from '@/lib/division-voters';
import { computeTally } from '@/lib/replay-frame';
import { computeReplayLayout, LOBBY, LOBBY_LEFTS } from '@/lib/replay-layout';
import { buildDivision, ROSTER } from '../support/division-fixtures';
import { BATH_MP, HEXHAM_MP } from '../support/known-records';
import { splitVoters } from '../support/mock-divisions';
import { listDotPositions, listTallies } from '../support/replay-frames';

const formatPoint = ({ x, y }) => `${x},${y}`;

function buildLayout(fields) {
  const division = buildDivision(fields);
  return computeReplayLayout(division, listVoters(division, ROSTER));
}

test('the Commons has 650 seats on a day with vacancies', () => {
  expect(buildLayout({ date: '2020-01-06', ayeIds: [BATH_MP.id] }).seats).toHaveLength(650);
});

test('every dot starts in the seat of a voter', () => {
  const layout = buildLayout(splitVoters({ ayeCount: 300, noCount: 250 }));
  const voterSeats = layout.seats.filter(({ vote }) => vote === 'aye' || vote === 'no');

  expect(listDotPositions(layout, 0).map(formatPoint).sort()).toEqual(voterSeats.map(formatPoint).sort());
});

test('a member in both lobbies has a dot in each', () => {
  const { dots } = buildLayout({ ayeIds: [HEXHAM_MP.id], noIds: [HEXHAM_MP.id] });

  expect(dots.map(({ side }) => side)).toEqual(['aye', 'no']);
});

test('a voter who is in no roster has a dot', () => {
  expect(buildLayout({ ayeIds: [99_999] }).dots.map(({ memberId }) => memberId)).toEqual([99_999]);
});

test('a Commons teller has a dot that the tally does not wait for', () => {
  const { dots, lobbies } = buildLayout({ ayeIds: [HEXHAM_MP.id], ayeTellerIds: [BATH_MP.id] });

  expect([dots.length, lobbies.aye.arrivals.length]).toEqual([2, 1]);
});

test('each party is one block of its lobby', () => {
  const { dots } = buildLayout(splitVoters({ ayeCount: 600, noCount: 0 }));
  const stack = [...dots].sort((first, second) => second.endY - first.endY || first.endX - second.endX);

  const blockStarts = stack.filter((dot, index) => dot.party !== stack[index - 1]?.party);

  expect(blockStarts).toHaveLength(new Set(dots.map(({ party }) => party)).size);
});

test('a dot leaves the straight line between its seat and its lobby', () => {
  const layout = buildLayout({ ayeIds: [BATH_MP.id] });
  const [{ startX, startY, endX, endY }] = layout.dots;

  const [{ x, y }] = listDotPositions(layout, 0.1);

  expect(Math.hypot(x - (startX + endX) / 2, y - (startY + endY) / 2)).toBeGreaterThan(layout.seatRadius);
});

describe.each([1, 240, 241, 411, 650])('a lobby of %i dots', (dotCount) => {
  const layout = buildLayout({ noIds: Array.from({ length: dotCount }, (_, index) => 100_000 + index) });
  const positions = listDotPositions(layout, 1);
  const radius = layout.lobbyRadius;

  test('contains them all', () => {
    const isInside = ({ x, y }) =>
      x - radius > LOBBY_LEFTS.no &&
      x + radius < LOBBY_LEFTS.no + LOBBY.width &&
      y - radius > LOBBY.y &&
      y + radius < LOBBY.y + LOBBY.height;

    expect(positions.filter(isInside)).toHaveLength(dotCount);
  });

  test('has no overlap', () => {
    const hasOverlap = (point, index) =>
      positions.slice(index + 1).some(({ x, y }) => Math.hypot(x - point.x, y - point.y) < 2 * radius);

    expect(positions.filter(hasOverlap)).toEqual([]);
  });
});

test('the tally rises from 0 to the official figure for any number of names', () => {
  const countArbitrary = fc.integer({ min: 0, max: 320 });
  fc.assert(
    fc.property(countArbitrary, countArbitrary, (nameCount, officialCount) => {
      const { lobbies } = buildLayout({
        ...splitVoters({ ayeCount: nameCount, noCount: 1 }),
        ayeCount: officialCount,
      });
      const tallies = listTallies(lobbies.aye);

      expect([tallies[0], tallies.at(-1)]).toEqual([0, officialCount]);
      expect(tallies).toEqual([...tallies].sort((first, second) => first - second));
    }),
    {
      seed: 3,
      numRuns: 40,
      examples: [
        [0, 5],
        [0, 0],
        [288, 256],
      ],
    },
  );
});

test('the tally counts only the dots that have arrived', () => {
  expect(computeTally({ officialCount: 3, arrivals: [0.2, 0.5, 0.9] }, 0.6)).toBe(2);
});
