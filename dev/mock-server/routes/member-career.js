import { addDaysToDate, formatLongDate } from '@/lib/date';
import { findMember, formatParty, formatTimestamp } from '../member-format';

export const service = 'members';

function getSynopsis({ params, state }) {
  const { name, house, constituencyId, constituencyName, startDate } = findMember(state, params.id);
  const membership =
    house === 'commons'
      ? `MP for <a href='/constituency/${constituencyId}/overview'>${constituencyName}</a>`
      : 'a member of the House of Lords';
  return {
    value: `Sample synopsis. Parliament’s own would describe ${name}, whose time as ${membership} began on ${formatLongDate(startDate)}.`,
  };
}

/** The membership is the snapshot's. The snapshot has no posts, committees or party dates, so those are samples. */
function getBiography({ params, state }) {
  const member = findMember(state, params.id);
  const isCommons = member.house === 'commons';
  const buildEntry = (name, fields) => ({
    house: isCommons ? 1 : 2,
    name,
    additionalInfo: fields.additionalInfo ?? null,
    startDate: formatTimestamp(fields.startDate ?? member.startDate),
    endDate: formatTimestamp(fields.endDate ?? member.endDate),
  });
  const buildSampleEntries = (name, { startDay, endDay, additionalInfo }) => {
    const startDate = addDaysToDate(member.startDate, startDay);
    const endDate = endDay && addDaysToDate(member.startDate, endDay);
    const isPast = (endDate ?? startDate) < (member.endDate ?? state.today);
    return isPast ? [buildEntry(name, { startDate, endDate, additionalInfo })] : [];
  };

  return {
    value: {
      representations: isCommons ? [buildEntry(member.constituencyName, {})] : [],
      electionsContested: [],
      houseMemberships: [buildEntry(isCommons ? 'Commons' : 'Lords', {})],
      partyAffiliations: [buildEntry(formatParty(state, member).name, { additionalInfo: 'Sample dates' })],
      governmentPosts: [],
      oppositionPosts: [],
      otherPosts: buildSampleEntries('Sample post', { startDay: 200, endDay: 520 }),
      committeeMemberships: [
        ...buildSampleEntries('Sample Select Committee', { startDay: 560, additionalInfo: 'Chair' }),
        ...buildSampleEntries('Sample Bill Committee', { startDay: 110, endDay: 170 }),
      ],
    },
  };
}

export const routes = [
  { path: '/Members/{id}/Synopsis', parameters: [], respond: getSynopsis },
  { path: '/Members/{id}/Biography', parameters: [], respond: getBiography },
];
