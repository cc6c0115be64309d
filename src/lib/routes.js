/** In-app paths of the screens that take an id. */

export const getMemberPath = (memberId) => `/member/${memberId}`;
export const getDivisionPath = ({ house, id }) => `/division/${house}/${id}`;
/** `group` is a party id, 'dissenters' or 'all'. */
export const getDivisionVotersPath = (division, group) =>
  `${getDivisionPath(division)}/voters?group=${group}`;
export const getBillPath = (billId) => `/bill/${billId}`;
export const getPetitionPath = (petitionId) => `/petition/${petitionId}`;

/** Returns the positive integer in a route parameter, or null for any other value. */
export function parseRouteId(parameter) {
  return /^[1-9]\d{0,8}$/.test(parameter) ? Number(parameter) : null;
}
