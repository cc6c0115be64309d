import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildChamber, computeChamberFrame } from '@/lib/chamber';
import { getInitials } from '@/lib/member';
import * as chart from '../support/chart-driver';
import { BATH_MP, HEXHAM, HEXHAM_MP, PEER_WITH_SHARED_EMAIL } from '../support/known-records';
import { flushUpdates, renderApp } from '../support/render-app';
import { buildSnapshotRoster } from '../support/snapshot-roster';

const roster = buildSnapshotRoster();
const { viewport, fit } = computeChamberFrame(chart.getChartWidth());

const findSeat = ({ id }, house = 'commons') =>
  buildChamber(roster, house).seats.find(({ member }) => member?.id === id);
const getSeatPoint = (member, house) => chart.getScreenPoint(findSeat(member, house));
const getZoomScale = () => chart.getDrawnTransform().scale / fit.scale;
const renderChart = (preferences) => renderApp({ path: '/commons', isOnline: false, preferences });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('tap', () => {
  test('opens the profile of the seat', async () => {
    const { getPathname } = await renderChart();

    await chart.tapPoint(getSeatPoint(HEXHAM_MP));

    expect(getPathname()).toBe(`/member/${HEXHAM_MP.id}`);
  });

  test('opens the profile of the seat after a pinch and a pan', async () => {
    const { getPathname } = await renderChart();
    await chart.pinchChart(4, getSeatPoint(BATH_MP));
    await chart.panChart(-30, 20);

    await chart.tapPoint(getSeatPoint(BATH_MP));

    expect(getPathname()).toBe(`/member/${BATH_MP.id}`);
  });

  test('does nothing on empty space', async () => {
    const { getPathname } = await renderChart();

    await chart.tapPoint({ x: 10, y: 10 });

    expect(getPathname()).toBe('/commons');
  });

  test('opens a peer from the Lords chart', async () => {
    const { getPathname } = await renderApp({ path: '/lords', isOnline: false });

    await chart.tapPoint(getSeatPoint(PEER_WITH_SHARED_EMAIL, 'lords'));

    expect(getPathname()).toBe(`/member/${PEER_WITH_SHARED_EMAIL.id}`);
  });
});

describe('hold', () => {
  test('names the seat under the finger as it moves, with no React render', async () => {
    const { getCommitCount } = await renderChart();
    await flushUpdates(200);
    const commitCount = getCommitCount();
    const { onStart, onUpdate } = chart.getGestureHandlers('hold');

    onStart(getSeatPoint(HEXHAM_MP));
    onUpdate(getSeatPoint(BATH_MP));

    const callout = screen.getByTestId('held-title', { includeHiddenElements: true });
    await waitFor(() => expect(callout.props.jestAnimatedProps.value.text).toBe(BATH_MP.name));
    expect(getCommitCount()).toBe(commitCount);
  });

  test('opens the seat under the finger on release', async () => {
    const { getPathname } = await renderChart();

    await chart.holdAndSlide([getSeatPoint(HEXHAM_MP), getSeatPoint(BATH_MP)]);

    expect(getPathname()).toBe(`/member/${BATH_MP.id}`);
  });

  test('opens nothing when the system cancels it', async () => {
    const { getPathname } = await renderChart();

    await chart.holdAndSlide([getSeatPoint(HEXHAM_MP)], State.CANCELLED);

    expect(getPathname()).toBe('/commons');
  });
});

describe('pinch and pan', () => {
  test('keeps the seat between the fingers still', async () => {
    await renderChart();
    const focalPoint = getSeatPoint(HEXHAM_MP);

    await chart.pinchChart(3, focalPoint);

    expect(getZoomScale()).toBeCloseTo(3);
    expect(getSeatPoint(HEXHAM_MP)).toEqual({
      x: expect.closeTo(focalPoint.x),
      y: expect.closeTo(focalPoint.y),
    });
  });

  test('stops at 6×', async () => {
    await renderChart();

    await chart.pinchChart(20, getSeatPoint(HEXHAM_MP));

    expect(getZoomScale()).toBeCloseTo(6);
  });

  test('stops a pan at the edge of the chart', async () => {
    await renderChart();
    await chart.pinchChart(2, getSeatPoint(HEXHAM_MP));

    await chart.panChart(5_000, 5_000);

    expect(chart.getDrawnTransform()).toMatchObject({
      x: expect.closeTo(2 * fit.x),
      y: expect.closeTo(2 * fit.y),
    });
  });

  test('takes one-finger drags from the page only when zoomed in', async () => {
    await renderChart();
    const restingPointerCount = getByGestureTestId('pan').config.minPointers;

    await chart.pinchChart(2, getSeatPoint(HEXHAM_MP));

    expect([restingPointerCount, getByGestureTestId('pan').config.minPointers]).toEqual([2, 1]);
  });

  test.each([
    [3, false],
    [4, true],
  ])('at scale=%d shows initials: %s', async (scale, hasInitials) => {
    await renderChart();

    await chart.pinchChart(scale, getSeatPoint(HEXHAM_MP));

    expect(screen.queryAllByText(getInitials(findSeat(HEXHAM_MP).member)).length > 0).toBe(hasInitials);
  });

  test('keeps the zoom and the search after going back from a profile', async () => {
    await renderChart();
    await chart.typeSearch(HEXHAM.name);
    await chart.pinchChart(3, getSeatPoint(HEXHAM_MP));
    await chart.tapPoint(getSeatPoint(HEXHAM_MP));

    pressButton('Back');
    await flushUpdates();

    expect(getZoomScale()).toBeCloseTo(3);
    expect(screen.getByLabelText(/^Search by/)).toHaveDisplayValue(HEXHAM.name);
  });
});

describe('buttons', () => {
  test('"Zoom in" animates to twice the scale', async () => {
    await renderChart();

    pressButton('Zoom in');

    await waitFor(() => expect(getZoomScale()).toBeCloseTo(2));
  });

  test.each([
    ['Zoom out', 2],
    ['Reset zoom', 1],
  ])('"%s" goes from 4× to scale=%d', async (name, expectedScale) => {
    await renderChart({ reducedMotion: true });
    await chart.pinchChart(4, getSeatPoint(HEXHAM_MP));

    pressButton(name);

    expect(getZoomScale()).toBeCloseTo(expectedScale);
  });

  test('"Show seat" centers the ringed seat', async () => {
    await renderChart({ myConstituencyId: HEXHAM.id, reducedMotion: true });

    pressButton('Show seat');

    expect(getSeatPoint(HEXHAM_MP)).toEqual({
      x: expect.closeTo(viewport.width / 2),
      y: expect.closeTo(viewport.height / 2),
    });
  });
});
