import { TOUR_STEPS } from './tour';

const FAULT_MODES = [
  'serverError',
  'rateLimit',
  'timeout',
  'droppedConnection',
  'html',
  'missingFields',
  'emptyList',
];
const SHORT_TIMEOUT_MS = 1_000;

/** `{ step, routeName, mode, requestTimeoutMs }` for every route in every fault mode. */
export const ROUTE_FAULT_CASES = TOUR_STEPS.flatMap((step) =>
  step.routeNames.flatMap((routeName) =>
    FAULT_MODES.map((mode) => ({
      step,
      routeName,
      mode,
      requestTimeoutMs: mode === 'timeout' ? SHORT_TIMEOUT_MS : undefined,
    })),
  ),
);
