import * as v from 'valibot';
import { compareStrings } from '@/lib/collections';
import { convertHtmlToText } from '@/lib/html-text';
import { HOUSE_NUMBERS } from './members';
import { DateSchema, OptionalDateSchema, OptionalTextSchema, parseBody } from './schema';

const EntriesSchema = v.nullable(
  v.array(
    v.object({
      house: v.nullish(v.number()),
      name: OptionalTextSchema,
      startDate: DateSchema,
      endDate: OptionalDateSchema,
      additionalInfo: OptionalTextSchema,
    }),
  ),
  [],
);

const BiographySchema = v.object({
  value: v.object({
    representations: EntriesSchema,
    // Every member has one, so an empty list is a service fault.
    houseMemberships: v.pipe(EntriesSchema, v.nonEmpty()),
    partyAffiliations: EntriesSchema,
    governmentPosts: EntriesSchema,
    oppositionPosts: EntriesSchema,
    otherPosts: EntriesSchema,
    committeeMemberships: EntriesSchema,
  }),
});

const SynopsisSchema = v.object({ value: v.nullable(v.string(), '') });

const isInLords = ({ house }) => house === HOUSE_NUMBERS.lords;

function convertEntries(kind, entries) {
  return entries
    .filter(({ name }) => name)
    .map(({ name, additionalInfo, startDate, endDate }) => ({
      kind,
      name,
      detail: additionalInfo,
      startDate,
      endDate,
    }));
}

/**
 * Returns `[{ kind, name, detail, startDate, endDate }]`, latest startDate first. `kind` is 'seat', 'lords',
 * 'party', 'government', 'opposition', 'post' or 'committee'.
 */
export function parseCareerEntries(body) {
  const { value } = parseBody(BiographySchema, body, 'Biography');
  const seats = value.representations.filter((entry) => !isInLords(entry));
  return [
    ...convertEntries('government', value.governmentPosts),
    ...convertEntries('opposition', value.oppositionPosts),
    ...convertEntries('post', value.otherPosts),
    ...convertEntries('committee', value.committeeMemberships),
    ...convertEntries('party', value.partyAffiliations),
    ...convertEntries('seat', seats),
    ...convertEntries('lords', value.houseMemberships.filter(isInLords)),
  ].sort((first, second) => compareStrings(second.startDate, first.startDate));
}

export function parseSynopsis(body) {
  return convertHtmlToText(parseBody(SynopsisSchema, body, 'Synopsis').value) || null;
}

/** Returns `{ synopsis, entries }`. `synopsis` is plain text or null. */
export async function fetchCareer(http, memberId, { signal } = {}) {
  const [synopsisBody, biographyBody] = await Promise.all([
    http.getJson('members', `/Members/${memberId}/Synopsis`, { signal }),
    http.getJson('members', `/Members/${memberId}/Biography`, { signal }),
  ]);
  return { synopsis: parseSynopsis(synopsisBody), entries: parseCareerEntries(biographyBody) };
}
