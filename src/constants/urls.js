/** Base URL of each service. The app sends requests to no other host. */
export const OFFICIAL_BASE_URLS = {
  members: 'https://members-api.parliament.uk/api',
  commonsVotes: 'https://commonsvotes-api.parliament.uk/data',
  lordsVotes: 'https://lordsvotes-api.parliament.uk/data',
  bills: 'https://bills-api.parliament.uk/api/v1',
  hansard: 'https://hansard-api.parliament.uk',
  questions: 'https://questions-statements-api.parliament.uk/api',
  whatsOn: 'https://whatson-api.parliament.uk/calendar',
  petitions: 'https://petition.parliament.uk',
  postcodes: 'https://api.postcodes.io',
};
