import axios from 'axios';
import pLimit from 'p-limit';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_REQUESTS_PER_HOST = 4;

function convertError(service, { code, response }) {
  if (response) {
    const retryAfterSeconds = Number(response.headers['retry-after']);
    return new ApiError(`Request to service=${service} returned status=${response.status}`, {
      kind: 'status',
      status: response.status,
      retryAfterMs: retryAfterSeconds >= 0 ? retryAfterSeconds * 1000 : null,
    });
  }
  const kind = code === axios.AxiosError.ETIMEDOUT ? 'timeout' : 'network';
  return new ApiError(`Request to service=${service} failed with code=${code}`, { kind });
}

/** Returns the client that every function in src/api takes as its first parameter, `http`. */
export function createHttpClient({ baseUrls, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const client = axios.create({
    timeout: timeoutMs,
    // React Native stores and sends cookies by default, which would identify the device between requests.
    withCredentials: false,
    // The platform's HTTP cache would keep each URL on disk, and a URL can hold a postcode or a search query.
    headers: { 'Cache-Control': 'no-store' },
    // Arrays become repeated parameters: BillIds=1&BillIds=2.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
  const limiters = new Map(Object.keys(baseUrls).map((service) => [service, pLimit(MAX_REQUESTS_PER_HOST)]));

  return {
    baseUrls,

    /** Returns the unvalidated body. `service` is a key of baseUrls; `options` holds params and signal. */
    async getJson(service, path, options) {
      try {
        const response = await limiters.get(service)(() =>
          client.get(`${baseUrls[service]}${path}`, options),
        );
        return response.data;
      } catch (error) {
        throw convertError(service, error);
      }
    },
  };
}
