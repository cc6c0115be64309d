const isObject = (value) => typeof value === 'object' && value !== null;

function mapProperties(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([name, value]) => [name, mapValue(value)]));
}

function removeScalarFields(value) {
  if (Array.isArray(value)) return value.map(removeScalarFields);
  return isObject(value) ? mapProperties(value, removeScalarFields) : undefined;
}

function emptyArrays(value) {
  if (Array.isArray(value)) return [];
  return isObject(value) ? mapProperties(value, emptyArrays) : value;
}

/** How each fault mode answers. `getBody()` returns the body of the successful response. */
export const FAULT_HANDLERS = {
  serverError: (response) => response.status(500).json({ Message: 'An error has occurred.' }),
  rateLimit: (response) => response.status(429).set('Retry-After', '1').send('Too many requests'),
  badRequest: (response) => response.status(400).send('Bad request'),
  notFound: (response) => response.status(404).end(),
  gone: (response) => response.status(410).end(),
  timeout: () => {},
  droppedConnection: (response) => response.socket.destroy(),
  html: (response) => response.type('html').send('<!doctype html><title>Just a moment…</title>'),
  missingFields: (response, getBody) => response.json(removeScalarFields(getBody()) ?? {}),
  emptyList: (response, getBody) => response.json(emptyArrays(getBody())),
};

/** The active faults. The most recently added match applies. */
export function createFaultTable() {
  let faults = [];
  return {
    /** Applies `mode` to the next `count` requests that match `urlPart` and `routeName`, after `skipCount` of them. */
    add({ mode, urlPart = '', routeName, count = Infinity, skipCount = 0 }) {
      if (!Object.hasOwn(FAULT_HANDLERS, mode)) {
        throw new Error(
          `Unknown fault mode=${mode}, expected one of ${Object.keys(FAULT_HANDLERS).join(', ')}`,
        );
      }
      faults.unshift({ mode, urlPart, routeName, count, skipCount });
    },

    clear() {
      faults = [];
    },

    /** Returns the handler for a request, or null, and counts the request against its fault. */
    takeHandler({ url, routeName }) {
      const fault = faults.find(
        (candidate) =>
          candidate.count > 0 &&
          url.includes(candidate.urlPart) &&
          (candidate.routeName ?? routeName) === routeName,
      );
      if (!fault) return null;
      if (fault.skipCount > 0) {
        fault.skipCount -= 1;
        return null;
      }
      fault.count -= 1;
      return FAULT_HANDLERS[fault.mode];
    },
  };
}
