import fs from 'node:fs';
import path from 'node:path';

/** The reference material is not part of this repository. REFERENCE_DIRECTORY overrides its location. */
const REFERENCE_DIRECTORY = process.env.REFERENCE_DIRECTORY ?? path.join(__dirname, '../../../shared');

const readJson = (...segments) =>
  JSON.parse(fs.readFileSync(path.join(REFERENCE_DIRECTORY, ...segments), 'utf8'));

/** A recorded response, such as 'members/member'. */
export const readSample = (name) => readJson('api', 'samples', `${name}.json`);
export const readOpenApi = (name) => readJson('api', 'openapi', `${name}.json`);
export const readFacts = (name) => readJson('data', `${name}.json`);

/** Returns the path of each distinct field in `value`, such as '.items[].value.id'. */
export function listFieldPaths(value, prefix = '') {
  if (value === null || typeof value !== 'object') return [prefix];
  const getChildPath = (name) => (Array.isArray(value) ? `${prefix}[]` : `${prefix}.${name}`);
  const childPaths = Object.entries(value).flatMap(([name, child]) =>
    listFieldPaths(child, getChildPath(name)),
  );
  return [...new Set([prefix, ...childPaths])];
}
