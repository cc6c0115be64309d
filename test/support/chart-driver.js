import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, processColor } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SCREEN_MARGIN } from '@/constants/theme';
import { transformPoint } from '@/lib/zoom';
import { flushUpdates } from './render-app';

/** Reads the visible chart as it is drawn, and drives its gestures. */

export const getChartWidth = () => Dimensions.get('window').width - 2 * SCREEN_MARGIN;

const getTopLayer = () => screen.getAllByTestId('chart-shapes', { includeHiddenElements: false }).at(-1);

/** Returns the transform from chart units to screen points at which the chart is drawn. */
export function getDrawnTransform() {
  const [scale, , , , x, y] = getTopLayer().props.matrix;
  return { scale, x, y };
}

export const getScreenPoint = (chartPoint) => transformPoint(getDrawnTransform(), chartPoint);

/** Returns the `{ x, y }` of each shape that is filled with `color`, or of every shape without one. */
export function listDrawnShapes(color) {
  return getTopLayer()
    .findAllByType('RNSVGPath')
    .filter(({ props }) => !color || props.fill.payload === processColor(color))
    .flatMap(({ props }) => [...props.d.matchAll(/M(\d+) (\d+)/g)])
    .map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

export function getRingPosition() {
  const { cx, cy } = screen.getAllByTestId('seat-ring').at(-1).props;
  return { x: cx, y: cy };
}

export async function typeSearch(query) {
  fireEvent.changeText(screen.getByLabelText(/^Search /), query);
  await flushUpdates();
}

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates();
}

export const tapPoint = (point) =>
  fireGesture('tap', [
    { state: State.BEGAN, ...point },
    { state: State.END, ...point },
  ]);

export function pinchChart(scale, { x: focalX, y: focalY }) {
  const focus = { focalX, focalY };
  return fireGesture('pinch', [
    { state: State.BEGAN, scale: 1, ...focus },
    { state: State.ACTIVE, scale: 1, ...focus },
    { scale: (1 + scale) / 2, ...focus },
    { scale, ...focus },
    { state: State.END, scale, ...focus },
  ]);
}

export function panChart(translationX, translationY) {
  return fireGesture('pan', [
    { state: State.BEGAN, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { translationX, translationY },
    { state: State.END, translationX, translationY },
  ]);
}

/** Holds at the first of `points`, slides through the rest and releases. */
export function holdAndSlide([firstPoint, ...laterPoints], endState = State.END) {
  return fireGesture('hold', [
    { state: State.BEGAN, ...firstPoint },
    { state: State.ACTIVE, ...firstPoint },
    ...laterPoints,
    { state: endState, ...(laterPoints.at(-1) ?? firstPoint) },
  ]);
}

/** Returns the callbacks of a gesture. fireGestureHandler always ends a gesture, so use these to stop midway. */
export const getGestureHandlers = (testId) => getByGestureTestId(testId).handlers;
