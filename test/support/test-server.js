import { createHttpClient } from '@/api/http-client';
import { startMockServer } from '../../dev/mock-server/server';
import { TEST_TODAY } from './test-time';

const openServers = [];

afterEach(() => Promise.all(openServers.splice(0).map((server) => server.close())));

/** Starts a mock server that closes after the test. It has `http`, a client for the functions of src/api. */
export async function startTestServer({ today = TEST_TODAY } = {}) {
  const server = await startMockServer({ today });
  openServers.push(server);
  return { ...server, http: createHttpClient({ baseUrls: server.baseUrls }) };
}
