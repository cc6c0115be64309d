/** Snapshot records that tests and screenshots refer to. */

export const HEXHAM = { id: 4100, name: 'Hexham', postcode: 'NE46 1AA' };
export const HEXHAM_MP = { id: 5081, name: 'Joe Morris' };
export const BATH = { id: 3895, name: 'Bath' };
export const BATH_MP = { id: 4602, name: 'Wera Hobhouse' };
export const SPEAKER = { id: 467, name: 'Sir Lindsay Hoyle' };
export const DEPUTY_SPEAKER = { id: 4048, name: 'Caroline Nokes' };
export const SINN_FEIN_MP = { id: 4245, name: 'Paul Maskey' };
export const MP_WITHOUT_EMAIL = { id: 54, name: 'Sir Julian Lewis' };
export const PEER_WITH_SHARED_EMAIL = { id: 8, name: 'Baroness May of Maidenhead' };
