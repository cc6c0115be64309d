import { OFFICIAL_BASE_URLS } from '@/constants/urls';

export const MOCK_SERVER_PORT = 4010;

/** The mock server serves each service under its own name: /members/Members/Search. */
export function buildMockBaseUrls(origin) {
  return Object.fromEntries(
    Object.keys(OFFICIAL_BASE_URLS).map((service) => [service, `${origin}/${service}`]),
  );
}
