import { getWeekEnd, getWeekStart } from '@/lib/week';
import { createClock } from '@/services/clock';

// Prints the week of each instant in the arguments. It is a process of its own because Jest cannot change TZ.
const weeks = process.argv.slice(2).map((instant) => {
  const weekStart = getWeekStart(createClock(() => Date.parse(instant)).getToday());
  return [weekStart, getWeekEnd(weekStart)];
});
console.log(JSON.stringify({ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, weeks }));
