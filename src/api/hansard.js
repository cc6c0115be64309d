import * as v from 'valibot';
import { HOUSES } from '@/constants/houses';
import { convertHtmlToExcerpt } from '@/lib/html-text';
import { ApiError } from './api-error';
import { buildOffsetPage } from './offset-page';
import {
  CountSchema,
  createLabelSchema,
  DateSchema,
  IdSchema,
  OptionalTextSchema,
  parseBody,
  TextSchema,
} from './schema';

/**
 * A contribution is `{ id, debateId, debateTitle, date, house, section, memberId, speakerName, attribution,
 * html, excerpt }`.
 *
 * `id` and `debateId` are uppercase GUIDs. `section` is a venue such as 'Westminster Hall'. `attribution` is
 * the speaker as printed on the day, such as 'Naz Shah (Bradford West) (Lab)'. `section`, `memberId`, `speakerName`
 * and `attribution` can be null.
 */

// A row holds a whole speech, 5 kB on average and sometimes 60 kB.
const PAGE_SIZE = 15;

const HouseSchema = v.pipe(v.picklist(['Commons', 'Lords']), v.toLowerCase());
const GuidSchema = v.pipe(TextSchema, v.toUpperCase());
const NullableGuidSchema = v.pipe(
  v.nullable(v.string(), ''),
  v.transform((guid) => guid.trim().toUpperCase() || null),
);
const TitleSchema = createLabelSchema('Untitled debate');
const MemberIdSchema = v.pipe(
  v.nullish(IdSchema, null),
  v.transform((memberId) => (memberId > 0 ? memberId : null)),
);

const SearchSchema = v.object({
  TotalResultCount: CountSchema,
  Results: v.array(
    v.object({
      ContributionExtId: NullableGuidSchema,
      ContributionTextFull: v.nullable(v.string(), ''),
      DebateSectionExtId: NullableGuidSchema,
      DebateSection: TitleSchema,
      SittingDate: DateSchema,
      House: HouseSchema,
      Section: OptionalTextSchema,
      MemberId: MemberIdSchema,
      MemberName: OptionalTextSchema,
      AttributedTo: OptionalTextSchema,
    }),
  ),
});

const DebateSchema = v.object({
  Overview: v.object({
    ExtId: GuidSchema,
    Title: TitleSchema,
    Date: DateSchema,
    House: HouseSchema,
    Location: OptionalTextSchema,
  }),
  Items: v.array(
    v.object({
      ExternalId: OptionalTextSchema,
      MemberId: MemberIdSchema,
      AttributedTo: OptionalTextSchema,
      Value: v.nullable(v.string(), ''),
    }),
  ),
  ChildDebates: v.nullish(v.array(v.lazy(() => DebateSchema)), []),
});

/** Returns `{ contributions, totalCount }`, with one contribution for each row. Its `id` or `debateId` can be null. */
export function parseContributionSearch(body) {
  const { Results, TotalResultCount } = parseBody(SearchSchema, body, 'Contribution search');
  const contributions = Results.map((row) => ({
    id: row.ContributionExtId,
    debateId: row.DebateSectionExtId,
    debateTitle: row.DebateSection,
    date: row.SittingDate,
    house: row.House,
    section: row.Section,
    memberId: row.MemberId,
    speakerName: row.MemberName ?? row.AttributedTo,
    attribution: row.AttributedTo,
    html: row.ContributionTextFull,
    excerpt: convertHtmlToExcerpt(row.ContributionTextFull),
  }));
  return { contributions, totalCount: TotalResultCount };
}

function findContribution({ Overview, Items, ChildDebates }, contributionId) {
  const item = Items.find(({ ExternalId }) => ExternalId?.toUpperCase() === contributionId);
  if (!item)
    return ChildDebates.map((child) => findContribution(child, contributionId)).find(Boolean) ?? null;
  return {
    id: contributionId,
    debateId: Overview.ExtId,
    debateTitle: Overview.Title,
    date: Overview.Date,
    house: Overview.House,
    section: Overview.Location,
    memberId: item.MemberId,
    speakerName: item.AttributedTo,
    attribution: item.AttributedTo,
    html: item.Value,
    excerpt: convertHtmlToExcerpt(item.Value),
  };
}

/** Returns the contribution with contributionId from a debate or its child debates, or null. */
export function parseDebateContribution(body, contributionId) {
  return findContribution(parseBody(DebateSchema, body, 'Debate'), contributionId);
}

/**
 * Returns `{ items, nextCursor, totalCount }`, newest sitting first. Every filter is optional. It omits a row that
 * lacks an id, which cannot be opened, and a row of another member: Hansard ignores a filter that it does not recognize.
 */
export async function fetchContributionPage(
  http,
  { memberId, searchTerm, house, startDate, endDate, skip = 0, take = PAGE_SIZE },
  { signal } = {},
) {
  const params = {
    'queryParameters.memberId': memberId,
    'queryParameters.searchTerm': searchTerm,
    'queryParameters.house': HOUSES[house]?.name,
    'queryParameters.startDate': startDate,
    'queryParameters.endDate': endDate,
    'queryParameters.orderBy': 'SittingDateDesc',
    'queryParameters.skip': skip,
    'queryParameters.take': take,
  };
  const body = await http.getJson('hansard', '/search/contributions/Spoken.json', { params, signal });
  const { contributions, totalCount } = parseContributionSearch(body);
  const page = buildOffsetPage(contributions, { skip, totalCount });
  const items = contributions.filter(
    (row) => row.id && row.debateId && (!memberId || row.memberId === memberId),
  );
  // An empty list would be shown as "none on record".
  if (items.length === 0 && page.nextCursor !== null) {
    throw new ApiError(
      `Contribution search has 0 usable rows of rowCount=${contributions.length} at skip=${skip}`,
      { kind: 'malformed' },
    );
  }
  return { ...page, items };
}

/** Hansard has no route for one contribution, so this requests its debate, which also names no member. */
export async function fetchContribution(http, { debateId, id }, { signal } = {}) {
  const body = await http.getJson('hansard', `/debates/debate/${debateId}.json`, { signal });
  const contribution = parseDebateContribution(body, id);
  if (contribution) return contribution;
  throw new ApiError('Debate response has no item with the requested contribution id', {
    kind: 'status',
    status: 404,
  });
}
