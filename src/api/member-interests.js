import * as v from 'valibot';
import { groupByKey } from '@/lib/collections';
import { HOUSE_NUMBERS } from './members';
import { createLabelSchema, IdSchema, OptionalDateSchema, parseBody } from './schema';

const REGISTRATION_NOTE = /^\((Registered .+)\)$/;

const InterestSchema = v.object({
  id: IdSchema,
  interest: v.nullable(v.string(), ''),
  createdWhen: OptionalDateSchema,
  lastAmendedWhen: OptionalDateSchema,
  deletedWhen: OptionalDateSchema,
  childInterests: v.nullish(v.array(v.lazy(() => InterestSchema)), []),
});

const RegisterSchema = v.object({
  value: v.array(
    v.object({
      id: IdSchema,
      name: createLabelSchema('Category not listed'),
      sortOrder: v.nullish(v.number(), 0),
      interests: v.nullish(v.array(InterestSchema), []),
    }),
  ),
});

function convertInterest(interest) {
  const lines = interest.interest.split('\n').map((line) => line.trim());
  const noteLine = lines.find((line) => REGISTRATION_NOTE.test(line));
  return {
    id: interest.id,
    lines: lines.filter((line) => line !== '' && line !== noteLine),
    registrationNote: noteLine?.replace(REGISTRATION_NOTE, '$1') ?? null,
    addedOn: interest.createdWhen,
    amendedOn: interest.lastAmendedWhen,
    removedOn: interest.deletedWhen,
    children: interest.childInterests.map(convertInterest),
  };
}

/**
 * Returns `[{ id, category, lines, registrationNote, addedOn, amendedOn, removedOn, children }]` in the register's
 * order, with each category's entries adjacent: a Lords response repeats a category for each entry.
 *
 * `registrationNote` is the Commons register's own wording, such as 'Registered 20 November 2024', or null.
 */
export function parseInterests(body) {
  const categories = parseBody(RegisterSchema, body, 'Registered interests').value.sort(
    (first, second) => first.sortOrder - second.sortOrder,
  );
  return [...groupByKey(categories, ({ id }) => id).values()]
    .flat()
    .flatMap(({ name, interests }) =>
      interests.map((interest) => ({ ...convertInterest(interest), category: name })),
    );
}

export async function fetchInterests(http, { id, house }, { signal } = {}) {
  const options = { params: { house: HOUSE_NUMBERS[house] }, signal };
  return parseInterests(await http.getJson('members', `/Members/${id}/RegisteredInterests`, options));
}
