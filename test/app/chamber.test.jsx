import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { PARTY_IDS } from '@/constants/parties';
import { PALETTES } from '@/constants/theme';
import { HOUR_MS } from '@/constants/time';
import { buildChamber } from '@/lib/chamber';
import { getPartyColor } from '@/lib/party-color';
import * as events from '../../dev/mock-server/roster-events';
import {
  getRingPosition,
  getScreenPoint,
  listDrawnShapes,
  tapPoint,
  typeSearch,
} from '../support/chart-driver';
import { BATH, HEXHAM, HEXHAM_MP } from '../support/known-records';
import { flushUpdates, pullToRefresh, renderApp } from '../support/render-app';
import { buildSnapshotRoster } from '../support/snapshot-roster';

const roster = buildSnapshotRoster();
const getColor = (partyId) => getPartyColor(roster.partiesById.get(partyId), 'light');
const countMps = (partyId) =>
  roster.membersByHouse.commons.filter((member) => member.partyId === partyId).length;
const renderChart = () => renderApp({ path: '/commons', preferences: { myConstituencyId: HEXHAM.id } });

describe('search', () => {
  test('shows the number of matches at the center', async () => {
    await renderChart();

    await typeSearch('hexham');

    expect(screen.getByTestId('seat-count')).toHaveTextContent('1');
  });

  test('opens a profile from the list of matches', async () => {
    const { getPathname } = await renderChart();
    await typeSearch('morris joe');

    fireEvent.press(screen.getByRole('button', { name: HEXHAM_MP.name }));
    await flushUpdates();

    expect(getPathname()).toBe(`/member/${HEXHAM_MP.id}`);
  });

  test('repeats the first matches above an open keyboard', async () => {
    await renderChart();
    await typeSearch('hexham');

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } }));

    expect(within(screen.getByTestId('keyboard-matches')).getByText(HEXHAM_MP.name)).toBeOnTheScreen();
  });

  test('keeps my seat ringed when it does not match', async () => {
    await renderChart();
    const ringPosition = getRingPosition();

    await typeSearch('tory');

    expect(getRingPosition()).toEqual(ringPosition);
  });

  test('ignores a late layout event from a row that the search removed', async () => {
    await renderChart();
    const { onLayout } = screen.getAllByTestId('list-cell').at(-1).props;

    await typeSearch('hexham');

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 64 } } })).not.toThrow();
  });

  test('has a state for no results', async () => {
    await renderChart();

    await typeSearch('zzz');

    expect(screen.getByText('No one matches')).toBeOnTheScreen();
  });

  test('rejects 100,000 pasted characters with a message', async () => {
    await renderChart();

    await typeSearch('a'.repeat(100_000));

    expect(screen.getByText(/too long to search for/)).toBeOnTheScreen();
  });

  test('highlights the party of a pressed party row', async () => {
    await renderApp({ path: '/commons' });

    fireEvent.press(screen.getByRole('button', { name: /^Conservative, \d+ seats/ }));
    await flushUpdates();

    expect(listDrawnShapes(PALETTES.light.dimmed)).toHaveLength(650 - countMps(PARTY_IDS.conservative));
  });
});

test('gives screen readers a summary of the parties', async () => {
  await renderChart();

  expect(
    screen.getByLabelText(new RegExp(`650 seats.*Labour ${countMps(PARTY_IDS.labour)}`)),
  ).toBeOnTheScreen();
});

test('draws one seat for each peer in the Lords', async () => {
  await renderApp({ path: '/lords' });

  expect(listDrawnShapes()).toHaveLength(roster.membersByHouse.lords.length);
});

describe('after a sync', () => {
  test('recolors the seat of a member who changed party', async () => {
    const { server } = await renderChart();
    events.changeMemberParty(server.state, { memberId: HEXHAM_MP.id, partyId: PARTY_IDS.green });

    await pullToRefresh();

    expect(listDrawnShapes(getColor(PARTY_IDS.green))).toContainEqual(getRingPosition());
  });

  test('names the constituency of a tapped vacant seat', async () => {
    const { server, runtime } = await renderChart();
    events.vacateSeat(server.state, { constituencyId: BATH.id });
    await pullToRefresh();
    const { seats } = buildChamber(runtime.rosterStore.getState().roster, 'commons');
    const { x, y } = seats.find(({ constituencyId }) => constituencyId === BATH.id);

    await tapPoint(getScreenPoint({ x, y }));

    expect(listDrawnShapes(PALETTES.light.vacant)).toContainEqual({ x, y });
    expect(screen.getByRole('heading', { name: BATH.name })).toBeOnTheScreen();
  });

  test('moves the ring to the winner of a by-election in my constituency', async () => {
    const { server } = await renderChart();
    const winner = events.holdByElection(server.state, {
      constituencyId: HEXHAM.id,
      partyId: PARTY_IDS.conservative,
    });

    await pullToRefresh();

    expect(listDrawnShapes(getColor(PARTY_IDS.conservative))).toContainEqual(getRingPosition());
    expect(screen.getByText(winner.name)).toBeOnTheScreen();
  });

  test('shows 650 vacant seats and a notice on returning to the foreground after a dissolution', async () => {
    const { server, services } = await renderChart();
    events.dissolveCommons(server.state);
    await services.clock.advance(7 * HOUR_MS);

    await act(() => services.appState.enterForeground());

    expect(listDrawnShapes(PALETTES.light.vacant)).toHaveLength(650);
    expect(screen.getByText(/^Parliament is dissolved/)).toBeOnTheScreen();
  });

  test('keeps the chart and shows the quiet banner when the sync fails', async () => {
    const { server } = await renderChart();
    server.faults.add({ mode: 'serverError' });

    await pullToRefresh();

    expect(listDrawnShapes(getColor(PARTY_IDS.labour))).toHaveLength(countMps(PARTY_IDS.labour));
    expect(screen.getByText(/^Couldn’t update/)).toBeOnTheScreen();
  });
});
