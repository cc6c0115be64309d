import http from 'node:http';
import https from 'node:https';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { OFFICIAL_BASE_URLS } from '@/constants/urls';
import { HEXHAM, HEXHAM_MP } from '../support/known-records';
import { renderApp } from '../support/render-app';
import { completeStep, DEBATE_QUERY, getStepPath, TOUR_STEPS } from './tour';

/** What one whole tour sent and stored, with my MP set and alerts off. */
const tour = { hosts: new Set(), requests: [], imageUrls: [], storedEntries: [], mockHost: null };

beforeAll(async () => {
  const requestSpies = [http, https].map((module) => jest.spyOn(module, 'request'));
  const app = await renderApp({ preferences: { myConstituencyId: HEXHAM.id, lastSyncAtMs: null } });

  for (const step of TOUR_STEPS) {
    await act(async () => router.replace(getStepPath(step, app.server.state)));
    await completeStep(app, step);
    const images = screen.root.findAll(({ type, props }) => typeof type === 'string' && props.source);
    tour.imageUrls.push(...images.flatMap(({ props }) => props.source).map(({ uri }) => uri));
  }

  const calls = requestSpies.flatMap((spy) => spy.mock.calls);
  tour.hosts = new Set(calls.map(([{ hostname, port }]) => `${hostname}:${port}`));
  tour.mockHost = new URL(app.server.origin).host;
  tour.requests = app.server.requests;
  tour.storedEntries = [...app.services.storage.values];
}, 300_000);

test('the services are Parliament’s and the postcode service, over HTTPS', () => {
  const otherUrls = Object.values(OFFICIAL_BASE_URLS).filter(
    (url) => !/^https:\/\/[\w-]+\.parliament\.uk(\/|$)/.test(url),
  );

  expect(otherUrls).toEqual(['https://api.postcodes.io']);
});

test('requests go to every configured service and to no other host', () => {
  const imageHosts = tour.imageUrls.map((url) => new URL(url).host);

  expect(new Set([...tour.hosts, ...imageHosts])).toEqual(new Set([tour.mockHost]));
  expect(new Set(tour.requests.map(({ service }) => service))).toEqual(
    new Set(Object.keys(OFFICIAL_BASE_URLS)),
  );
});

test('requests have no header that could identify the user', () => {
  const headerNames = new Set(tour.requests.flatMap(({ headers }) => Object.keys(headers)));

  expect(headerNames).toEqual(
    new Set(['accept', 'accept-encoding', 'cache-control', 'connection', 'host', 'user-agent']),
  );
});

test('no request names my MP or my constituency', () => {
  const urls = [
    ...tour.requests.map(({ url }) => url),
    ...tour.imageUrls.map((url) => new URL(url).pathname),
  ];
  const pattern = new RegExp(`\\b(${HEXHAM_MP.id}|${HEXHAM.id}|${HEXHAM.name}|E14001285)\\b`, 'i');

  expect(urls.filter((url) => pattern.test(url))).toEqual([]);
});

test('the postcode goes only to the postcode service', () => {
  expect(tour.requests.filter(({ url }) => url.includes('NE46')).map(({ service }) => service)).toEqual([
    'postcodes',
  ]);
});

test('the postcode is not stored', () => {
  expect(tour.storedEntries.flat().filter((text) => /NE46/i.test(text))).toEqual([]);
});

test('no storage key contains the debate query', () => {
  expect(tour.storedEntries.map(([key]) => key).filter((key) => key.includes(DEBATE_QUERY))).toEqual([]);
});
