import { formatMonth } from './date';
import { joinDetails } from './format';

const KIND_LABELS = {
  party: 'Affiliation',
  government: 'Government',
  opposition: 'Opposition',
};

function formatPeriod({ startDate, endDate }, isCurrent) {
  const start = formatMonth(startDate);
  if (!endDate) return `${isCurrent ? 'Since' : 'From'} ${start}`;
  const end = formatMonth(endDate);
  return start === end ? start : `${start} to ${end}`;
}

function getTitle({ kind, name }) {
  if (kind === 'seat') return `MP for ${name}`;
  return kind === 'lords' ? 'Member of the House of Lords' : name;
}

/**
 * Returns `[{ kind, title, detail, period, isCurrent }]`. Parliament can leave a former member's entries without
 * an end date, so none of theirs is current.
 */
export function buildTimeline(entries, member) {
  return entries.map((entry) => {
    const isCurrent = entry.endDate === null && member.status !== 'former';
    return {
      kind: entry.kind,
      title: getTitle(entry),
      detail: joinDetails(KIND_LABELS[entry.kind], entry.detail),
      period: formatPeriod(entry, isCurrent),
      isCurrent,
    };
  });
}
