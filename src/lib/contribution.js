import { HOUSES } from '@/constants/houses';

const GUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const getContributionPath = ({ debateId, id }) => `/contribution?debate=${debateId}&id=${id}`;

/** Returns `{ debateId, id }` from the parameters of getContributionPath, or null when either is not a GUID. */
export function parseContributionParameters({ debate, id }) {
  const isValid = [debate, id].every((value) => typeof value === 'string' && GUID.test(value));
  return isValid ? { debateId: debate.toUpperCase(), id: id.toUpperCase() } : null;
}

/** The record cache's key for one contribution. */
export const getContributionKey = ({ id }) => `contribution/${id}`;

export function getHansardUrl({ house, date, debateId, id }) {
  return `https://hansard.parliament.uk/${HOUSES[house].name}/${date}/debates/${debateId}/#contribution-${id}`;
}
