import fs from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.join(__dirname, 'routes');

/**
 * Every file in routes/. Each exports:
 *
 * - `service`: a key of OFFICIAL_BASE_URLS.
 * - `routes`: `[{ path, parameters, respond }]`. `path` is the OpenAPI path below the base URL, such as
 *   '/Members/{id}'; `parameters` lists the accepted query names; `respond({ params, query, state })` returns the
 *   JSON body, or throws an HttpError.
 * - `createState({ today })`, optional: the properties that it adds to `state`, which tests may modify.
 */
export const ROUTE_MODULES = fs
  .readdirSync(ROUTE_DIRECTORY)
  .map((fileName) => require(path.join(ROUTE_DIRECTORY, fileName)));

/** Every route, with its `service` and a unique `name` such as 'members /Members/{id}'. */
export const ROUTES = ROUTE_MODULES.flatMap(({ service, routes }) =>
  routes.map((route) => ({ ...route, service, name: `${service} ${route.path}` })),
);
