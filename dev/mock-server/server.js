import { once } from 'node:events';
import express from 'express';
import { buildMockBaseUrls } from '../constants';
import { createControlRouter } from './control';
import { createFaultTable } from './faults';
import { HttpError } from './http-error';
import { ROUTE_MODULES, ROUTES } from './route-modules';

function allowBrowserRequests(request, response, next) {
  response.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' });
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
}

function createRouteHandler(route, { state, faults }) {
  return (request, response) => {
    // The real services ignore an unknown name and return unfiltered data, which would hide the mistake.
    const unknownName = Object.keys(request.query).find((name) => !route.parameters.includes(name));
    if (unknownName) throw new HttpError(400, `Unknown query parameter name=${unknownName}`);

    const { logEntry } = response.locals;
    logEntry.routeName = route.name;
    const getBody = () => route.respond({ params: request.params, query: request.query, state });
    const handleFault = faults.takeHandler(logEntry);
    if (handleFault) handleFault(response, getBody);
    else response.json(getBody());
  };
}

function sendHttpError(error, _request, response, next) {
  if (error instanceof HttpError) response.status(error.status).send(error.body);
  else next(error);
}

/**
 * Starts a stand-in for every service. Sample records are dated relative to `today`; port 0 picks a free port.
 * Resolves to `{ origin, baseUrls, state, faults, requests, close }`. `requests` logs each request as
 * `{ service, routeName, url, path, query, headers, byteCount }`.
 */
export async function startMockServer({ today, host = '127.0.0.1', port = 0 }) {
  const state = Object.assign({ today }, ...ROUTE_MODULES.map((module) => module.createState?.({ today })));
  const context = { state, faults: createFaultTable(), requests: [] };

  const app = express()
    .set('etag', false)
    .use(allowBrowserRequests)
    .use('/control', createControlRouter(context));
  app.use(({ originalUrl: url, path, query, headers }, response, next) => {
    const entry = { service: path.split('/')[1], url, path, query, headers, byteCount: 0 };
    context.requests.push(entry);
    response.locals.logEntry = entry;
    response.on('finish', () => {
      entry.byteCount = Number(response.get('Content-Length') ?? 0);
    });
    next();
  });
  // Literal paths are registered first, so /Members/Search is not read as /Members/{id}.
  [...ROUTES]
    .sort((first, second) => first.path.includes('{') - second.path.includes('{'))
    .forEach((route) => {
      app.get(
        `/${route.service}${route.path.replace(/\{(\w+)\}/g, ':$1')}`,
        createRouteHandler(route, context),
      );
    });
  app.use(sendHttpError);

  const server = app.listen(port, host);
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    ...context,
    origin,
    baseUrls: buildMockBaseUrls(origin),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
