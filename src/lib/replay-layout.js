import { COMMONS_SEAT_COUNT } from '@/constants/houses';
import { groupByKey } from './collections';
import { isVoteForSide } from './division';
import { isCountedInLobby } from './division-voters';
import { HEMICYCLE_CENTER, HEMICYCLE_WIDTH } from './seat-layout';
import { arrangeSeats } from './seat-order';

/** Lengths are integer chart units, as in seat-layout.js. Times are fractions of the replay, from 0 to 1. */

export const SIDES = ['aye', 'no'];

const STAGE_PADDING = 400;
export const STAGE = {
  x: -STAGE_PADDING,
  y: -300,
  width: HEMICYCLE_WIDTH + 2 * STAGE_PADDING,
  height: 9_900,
};

const LOBBY_GAP = 240;
const LOBBY_TOP = 5_520;
export const LOBBY = {
  y: LOBBY_TOP,
  width: (STAGE.width - 3 * LOBBY_GAP) / 2,
  height: STAGE.y + STAGE.height - LOBBY_TOP,
};
export const LOBBY_LEFTS = { aye: STAGE.x + LOBBY_GAP, no: STAGE.x + 2 * LOBBY_GAP + LOBBY.width };

const LOBBY_PADDING = 240;
const TELLER_ROW_HEIGHT = 680;
const STACK_WIDTH = LOBBY.width - 2 * LOBBY_PADDING;
const STACK_BOTTOM = LOBBY.y + LOBBY.height - 100;
const STACK_HEIGHT = STACK_BOTTOM - LOBBY.y - TELLER_ROW_HEIGHT;
const MIN_COLUMN_COUNT = 20;
const DOT_RADIUS_PER_SPACING = 0.42;

export const FLIGHT_DURATION = 0.16;
const FIRST_VOTER_DEPARTURE = 0.02;
const LAST_VOTER_DEPARTURE = 0.98 - FLIGHT_DURATION;

const CURVE_SPREAD = 1_500;
const GOLDEN_RATIO = 1.618_033_988_75;

/** Returns a repeatable value from 0 to 1 that differs widely between consecutive integers. */
const computeScatter = (integer) => (integer * GOLDEN_RATIO) % 1;

function sortByScatter(items, getInteger) {
  return items
    .map((item) => ({ item, scatter: computeScatter(getInteger(item)) }))
    .sort((first, second) => first.scatter - second.scatter)
    .map(({ item }) => item);
}

/** Returns the grid with the largest dots in which dotCount dots fit one lobby. */
function computeGrid(dotCount) {
  for (let columnCount = MIN_COLUMN_COUNT; ; columnCount += 1) {
    const spacing = STACK_WIDTH / columnCount;
    if (Math.ceil(dotCount / columnCount) * spacing <= STACK_HEIGHT) return { columnCount, spacing };
  }
}

function createDot(seat, { side, endX, endY, departure }) {
  return {
    memberId: seat.id,
    party: seat.party,
    side,
    departure,
    startX: seat.x,
    startY: seat.y,
    // The control point bends each path through the floor of the House.
    controlX: Math.round(
      (HEMICYCLE_CENTER.x + endX) / 2 + (computeScatter(seat.id * 7) - 0.5) * CURVE_SPREAD,
    ),
    controlY: HEMICYCLE_CENTER.y - CURVE_SPREAD / 2,
    endX: Math.round(endX),
    endY: Math.round(endY),
  };
}

/** Orders seats by party, largest first, and scatters each party so that its members leave from all its benches. */
function orderForStack(seats) {
  return [...groupByKey(seats, ({ party }) => party.id).values()]
    .sort((first, second) => second.length - first.length || first[0].party.id - second[0].party.id)
    .flatMap((block) => sortByScatter(block, ({ id }) => id));
}

/** Returns the dots of one lobby in order of departure. Rows fill from the bottom, each in a scattered order. */
function createStackDots(seats, { side, grid: { columnCount, spacing }, departureInterval }) {
  const stackSeats = orderForStack(seats);
  const columns = sortByScatter(
    Array.from({ length: columnCount }, (_, column) => column),
    (column) => column,
  );
  const dots = [];
  for (let row = 0; row * columnCount < stackSeats.length; row += 1) {
    for (const column of columns) {
      const seat = stackSeats[row * columnCount + column];
      if (!seat) continue;
      dots.push(
        createDot(seat, {
          side,
          endX: LOBBY_LEFTS[side] + LOBBY_PADDING + (column + 0.5) * spacing,
          endY: STACK_BOTTOM - (row + 0.5) * spacing,
          departure: FIRST_VOTER_DEPARTURE + dots.length * departureInterval,
        }),
      );
    }
  }
  return dots;
}

/** Commons tellers are not counted, so they leave first and stand at the top of their lobby. */
function createTellerDots(seats, { side, grid: { spacing } }) {
  return seats.map((seat, index) =>
    createDot(seat, {
      side,
      endX: LOBBY_LEFTS[side] + LOBBY.width - LOBBY_PADDING - (1.4 * index + 0.5) * spacing,
      endY: LOBBY.y + TELLER_ROW_HEIGHT / 2 + 40,
      departure: 0,
    }),
  );
}

/**
 * Returns `{ seats, seatRadius, lobbyRadius, dots, lobbies }` for the result of listVoters. A vacant seat has a null
 * party, and a member in both lobbies has two dots. `lobbies[side]` is `{ officialCount, arrivals, hasTellerDots }`,
 * where `arrivals` holds the arrival time of each counted dot in ascending order.
 */
export function computeReplayLayout(division, voters) {
  const vacancyCount = division.house === 'commons' ? Math.max(0, COMMONS_SEAT_COUNT - voters.length) : 0;
  const { seats, seatRadius } = arrangeSeats([
    ...voters.map(({ id, house, party, vote }) => ({ id, house, party, vote })),
    ...Array.from({ length: vacancyCount }, () => ({ party: null })),
  ]);

  const countedSeats = {
    aye: seats.filter((seat) => isCountedInLobby(seat, 'aye')),
    no: seats.filter((seat) => isCountedInLobby(seat, 'no')),
  };
  const maxDotCount = Math.max(countedSeats.aye.length, countedSeats.no.length);
  const grid = computeGrid(maxDotCount);
  // Both lobbies fill at one rate, so the smaller side finishes first.
  const departureInterval = (LAST_VOTER_DEPARTURE - FIRST_VOTER_DEPARTURE) / Math.max(1, maxDotCount - 1);

  const dots = [];
  const lobbies = {};
  for (const side of SIDES) {
    const tellerSeats = seats.filter(
      (seat) => isVoteForSide(seat.vote, side) && !isCountedInLobby(seat, side),
    );
    const stackDots = createStackDots(countedSeats[side], { side, grid, departureInterval });
    dots.push(...createTellerDots(tellerSeats, { side, grid }), ...stackDots);
    lobbies[side] = {
      officialCount: side === 'aye' ? division.ayeCount : division.noCount,
      arrivals: stackDots.map(({ departure }) => departure + FLIGHT_DURATION),
      hasTellerDots: tellerSeats.length > 0,
    };
  }

  return { seats, seatRadius, lobbyRadius: Math.floor(grid.spacing * DOT_RADIUS_PER_SPACING), dots, lobbies };
}
