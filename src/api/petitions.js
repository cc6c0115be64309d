import * as v from 'valibot';
import {
  CountSchema,
  IdSchema,
  OptionalDateSchema,
  OptionalTextSchema,
  parseBody,
  TextSchema,
} from './schema';

/**
 * petition: { id, title, state, signatureCount, closingDate, openedAtMs, closedAtMs, hasResponse, responseDate,
 *             scheduledDebateDate, debateDate, isDebateDeclined }
 *
 * `state` is 'open', 'closed' or 'rejected'. The service's timestamps are UTC, so they stay instants.
 * The schemas omit the creator's name, which therefore never reaches a record.
 */

const OptionalInstantSchema = v.nullish(v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse)), null);

/** Any value but an HTTPS address becomes null, because the app opens it. */
const OptionalLinkSchema = v.fallback(v.pipe(v.string(), v.trim(), v.startsWith('https://')), null);

const AttributesSchema = v.object({
  action: TextSchema,
  background: OptionalTextSchema,
  additional_details: OptionalTextSchema,
  committee_note: OptionalTextSchema,
  state: v.picklist(['open', 'closed', 'rejected']),
  signature_count: CountSchema,
  closing_date: OptionalDateSchema,
  opened_at: OptionalInstantSchema,
  closed_at: OptionalInstantSchema,
  scheduled_debate_date: OptionalDateSchema,
  rejection: v.nullish(v.object({ details: OptionalTextSchema })),
  government_response: v.nullable(
    v.object({ responded_on: OptionalDateSchema, summary: OptionalTextSchema, details: OptionalTextSchema }),
  ),
  debate: v.nullable(
    v.object({
      debated_on: OptionalDateSchema,
      transcript_url: OptionalLinkSchema,
      video_url: OptionalLinkSchema,
      overview: OptionalTextSchema,
    }),
  ),
  signatures_by_constituency: v.nullish(
    v.array(v.object({ ons_code: v.nullish(v.string()), signature_count: CountSchema })),
    [],
  ),
});

const PetitionItemSchema = v.object({ id: IdSchema, attributes: AttributesSchema });

const PetitionPageSchema = v.pipe(
  v.object({ links: v.object({ next: v.nullable(v.string()) }), data: v.array(PetitionItemSchema) }),
  v.check(({ links, data }) => data.length > 0 || links.next === null),
);

const PetitionDetailSchema = v.object({ data: PetitionItemSchema });

function convertPetition({ id, attributes }) {
  const { government_response: response, debate } = attributes;
  return {
    id,
    title: attributes.action,
    state: attributes.state,
    signatureCount: attributes.signature_count,
    closingDate: attributes.closing_date,
    openedAtMs: attributes.opened_at,
    closedAtMs: attributes.closed_at,
    hasResponse: response !== null,
    responseDate: response?.responded_on ?? null,
    scheduledDebateDate: attributes.scheduled_debate_date,
    debateDate: debate?.debated_on ?? null,
    // A debate outcome without a date records the Petitions Committee's decision not to hold one.
    isDebateDeclined: debate !== null && debate.debated_on === null,
  };
}

/** Returns `{ items, nextCursor }`. The cursor is the page number, or null after the last page. */
export function parsePetitionPage(body, page) {
  const { links, data } = parseBody(PetitionPageSchema, body, 'Petitions');
  return { items: data.map(convertPetition), nextCursor: links.next ? page + 1 : null };
}

/**
 * Returns a petition with its texts. Of the counts by constituency it keeps only that of `onsCode`, as
 * `constituency: { onsCode, signatureCount }`; signatureCount is null if the response does not list onsCode.
 */
export function parsePetition(body, onsCode) {
  const { data } = parseBody(PetitionDetailSchema, body, 'Petition');
  const { attributes } = data;
  const { government_response: response, debate } = attributes;
  const row = attributes.signatures_by_constituency.find(({ ons_code }) => ons_code === onsCode);
  return {
    ...convertPetition(data),
    background: attributes.background,
    details: attributes.additional_details,
    committeeNote: attributes.committee_note,
    rejectionReason: attributes.rejection?.details ?? null,
    responseSummary: response?.summary ?? null,
    responseDetails: response?.details ?? null,
    debateOverview: debate?.overview ?? null,
    transcriptUrl: debate?.transcript_url ?? null,
    videoUrl: debate?.video_url ?? null,
    constituency: onsCode ? { onsCode, signatureCount: row?.signature_count ?? null } : null,
  };
}

/**
 * `state` is 'all', 'open', 'recent', 'closed', 'rejected', 'awaiting_response', 'with_response',
 * 'awaiting_debate', 'debated' or 'not_debated'. `page` starts at 1; pageSize is 25 by default and 50 at most.
 */
export async function fetchPetitionPage(http, { state, page = 1, pageSize }, { signal } = {}) {
  const params = { state, page, count: pageSize };
  return parsePetitionPage(await http.getJson('petitions', '/petitions.json', { params, signal }), page);
}

/** `onsCode` is not sent: the response lists every constituency. */
export async function fetchPetition(http, petitionId, { onsCode = null, signal } = {}) {
  return parsePetition(await http.getJson('petitions', `/petitions/${petitionId}.json`, { signal }), onsCode);
}
