const LONDON_DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

function getLondonDate(timeMs) {
  const [day, month, year] = LONDON_DATE_FORMAT.format(timeMs).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

/** The only source of the current time, and the only conversion from an instant to London's date. */
export function createClock(getNowMs = Date.now) {
  return {
    getNowMs,
    getLondonDate,
    getToday: () => getLondonDate(getNowMs()),

    /** Calls `callback` after `delayMs`. Returns the function that cancels it. */
    schedule(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
}
