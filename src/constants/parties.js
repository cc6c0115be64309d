/** Members API party ids that have a display rule. */
export const PARTY_IDS = {
  bishops: 3,
  conservative: 4,
  crossbench: 6,
  independent: 8,
  labour: 15,
  liberalDemocrat: 17,
  plaidCymru: 22,
  sinnFein: 30,
  green: 44,
  speaker: 47,
  nonAffiliated: 49,
  lordSpeaker: 283,
  reform: 1036,
  restore: 1117,
};

/** The party of a member or voter for whom the service gives none. The Members API has no party with this id. */
export const UNKNOWN_PARTY = { id: 0, name: 'Party not listed' };

export const SPEAKER_PARTY_IDS = [PARTY_IDS.speaker, PARTY_IDS.lordSpeaker];

/** Groups that take no party whip, in seating order. They sit between the government and the other parties. */
export const UNALIGNED_PARTY_IDS = [
  PARTY_IDS.bishops,
  PARTY_IDS.crossbench,
  PARTY_IDS.nonAffiliated,
  PARTY_IDS.independent,
  UNKNOWN_PARTY.id,
];

/** Search terms that select a party in addition to its official name and abbreviation. */
export const PARTY_ALIASES = {
  [PARTY_IDS.bishops]: ['Lords Spiritual'],
  [PARTY_IDS.conservative]: ['Conservatives', 'Tory', 'Tories'],
  [PARTY_IDS.crossbench]: ['Crossbencher', 'Crossbenchers', 'Cross bench'],
  [PARTY_IDS.independent]: ['Independents'],
  [PARTY_IDS.liberalDemocrat]: ['Liberal Democrats', 'Lib Dem', 'Lib Dems', 'LibDem', 'LibDems'],
  [PARTY_IDS.plaidCymru]: ['Plaid'],
  [PARTY_IDS.green]: ['Greens'],
  [PARTY_IDS.reform]: ['Reform'],
  [PARTY_IDS.restore]: ['Restore'],
};
