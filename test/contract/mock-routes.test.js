import { OFFICIAL_BASE_URLS } from '@/constants/urls';
import { ROUTES } from '../../dev/mock-server/route-modules';
import { readOpenApi } from './reference';

// The petitions service publishes no OpenAPI document.
const DOCUMENT_NAMES = {
  members: 'members',
  commonsVotes: 'commonsvotes',
  lordsVotes: 'lordsvotes',
  bills: 'bills',
  hansard: 'hansard',
  questions: 'questions-statements',
  whatsOn: 'whatson',
  postcodes: 'postcodes',
};

const normalizePath = (path) => path.replace('{format}', 'json').replace(/\{\w+\}/g, '{}');

function findOperation({ service, path }) {
  const basePath = new URL(OFFICIAL_BASE_URLS[service]).pathname.replace(/\/$/, '');
  const { paths } = readOpenApi(DOCUMENT_NAMES[service]);
  const documentedPath = Object.keys(paths).find(
    (name) => normalizePath(name) === normalizePath(basePath + path),
  );
  return paths[documentedPath]?.get;
}

const routes = ROUTES.filter(({ service }) => DOCUMENT_NAMES[service]);

test.each(routes)('$service $path accepts only documented query parameters', (route) => {
  const documentedNames = (findOperation(route).parameters ?? []).map(({ name }) => name);

  expect(documentedNames).toEqual(expect.arrayContaining(route.parameters));
});
