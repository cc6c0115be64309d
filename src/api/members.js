import pLimit from 'p-limit';
import * as v from 'valibot';
import { UNKNOWN_PARTY } from '@/constants/parties';
import { deduplicateByKey } from '@/lib/collections';
import { foldText } from '@/lib/search-text';
import { ApiError } from './api-error';
import {
  ColorSchema,
  CountSchema,
  DateSchema,
  IdSchema,
  OptionalDateSchema,
  OptionalTextSchema,
  parseBody,
  TextSchema,
} from './schema';

export const HOUSE_NUMBERS = { commons: 1, lords: 2 };

const PAGE_SIZE = 20;
// One below the per-host limit, so a profile opened during a sync does not queue behind it.
const MAX_CONCURRENT_PAGES = 3;
const MAX_MEMBER_COUNT = 2_000;
const GOVERNMENT_TYPE = 0;
export const COOPERATIVE_SUFFIX = ' (Co-op)';
const INACTIVE_STATUSES = { 1: 'suspended', 2: 'leave', 3: 'disqualified' };

const PartySchema = v.object({
  id: IdSchema,
  name: TextSchema,
  abbreviation: OptionalTextSchema,
  backgroundColour: ColorSchema,
  governmentType: v.nullish(v.number()),
});

const MemberItemSchema = v.object({
  value: v.object({
    id: IdSchema,
    nameDisplayAs: TextSchema,
    nameListAs: OptionalTextSchema,
    latestParty: v.nullable(PartySchema, UNKNOWN_PARTY),
    latestHouseMembership: v.object({
      house: v.picklist(Object.values(HOUSE_NUMBERS)),
      membershipFrom: OptionalTextSchema,
      membershipFromId: v.nullish(IdSchema, null),
      membershipStartDate: DateSchema,
      membershipEndDate: OptionalDateSchema,
      membershipStatus: v.nullish(v.object({ statusIsActive: v.boolean(), statusId: v.nullish(IdSchema) })),
    }),
  }),
});

const MemberSearchSchema = v.object({
  items: v.array(MemberItemSchema),
  totalResults: v.pipe(CountSchema, v.maxValue(MAX_MEMBER_COUNT)),
});

const SpeakerAndDeputiesSchema = v.array(v.object({ value: v.object({ id: IdSchema }) }));

function convertStatus({ membershipStatus, membershipEndDate }) {
  if (!membershipStatus) return membershipEndDate ? 'former' : 'active';
  if (membershipStatus.statusIsActive) return 'active';
  return INACTIVE_STATUSES[membershipStatus.statusId] ?? 'inactive';
}

function convertMemberItem({ value }) {
  const { latestParty: party, latestHouseMembership: membership } = value;
  const isCommons = membership.house === HOUSE_NUMBERS.commons;
  return {
    id: value.id,
    house: isCommons ? 'commons' : 'lords',
    name: value.nameDisplayAs,
    sortName: foldText((value.nameListAs ?? value.nameDisplayAs).split(',')[0]),
    partyId: party.id,
    isCooperative: party.name.endsWith(COOPERATIVE_SUFFIX),
    constituencyId: isCommons ? membership.membershipFromId : null,
    constituencyName: isCommons ? membership.membershipFrom : null,
    peerageType: isCommons ? null : membership.membershipFrom,
    startDate: membership.membershipStartDate,
    endDate: membership.membershipEndDate,
    status: convertStatus(membership),
    isDeputySpeaker: false,
    party: {
      id: party.id,
      name: party.name.replace(COOPERATIVE_SUFFIX, ''),
      abbreviation: party.abbreviation,
      color: party.backgroundColour,
      isGovernment: party.governmentType === GOVERNMENT_TYPE,
    },
  };
}

/** Returns the member record of lib/roster.js, with its `party`. */
export function parseMember(body) {
  return convertMemberItem(parseBody(MemberItemSchema, body, 'Member'));
}

export function parseMemberSearch(body) {
  const { items, totalResults } = parseBody(MemberSearchSchema, body, 'Members search');
  return { members: items.map(convertMemberItem), totalCount: totalResults };
}

export async function fetchMember(http, memberId, { signal } = {}) {
  return parseMember(await http.getJson('members', `/Members/${memberId}`, { signal }));
}

async function fetchMemberPage(http, house, skip) {
  const params = { House: HOUSE_NUMBERS[house], IsCurrentMember: true, skip, take: PAGE_SIZE };
  return parseMemberSearch(await http.getJson('members', '/Members/Search', { params }));
}

/** Returns every current member of `house`. Throws if a page fails or the list changes between pages. */
export async function fetchHouseMembers(http, house) {
  const firstPage = await fetchMemberPage(http, house, 0);
  const { totalCount } = firstPage;
  const offsets = [];
  for (let skip = PAGE_SIZE; skip < totalCount; skip += PAGE_SIZE) offsets.push(skip);

  const limit = pLimit(MAX_CONCURRENT_PAGES);
  const laterPages = await limit
    .map(offsets, (skip) => fetchMemberPage(http, house, skip))
    .finally(() => limit.clearQueue());
  const pages = [firstPage, ...laterPages];
  const members = deduplicateByKey(pages.flatMap((page) => page.members));

  if (members.length !== totalCount || pages.some((page) => page.totalCount !== totalCount)) {
    throw new ApiError(
      `Members search returned ${members.length} rows, expected totalResults=${totalCount} on every page`,
      { kind: 'malformed' },
    );
  }
  return members;
}

/** Returns the member ids of the Commons Speaker and Deputy Speakers on `date`. */
export async function fetchSpeakerAndDeputyIds(http, date) {
  const body = await http.getJson('members', `/Posts/SpeakerAndDeputies/${date}`);
  return parseBody(SpeakerAndDeputiesSchema, body, 'Speaker and deputies').map(({ value }) => value.id);
}

export function getMemberPhotoUrl(http, memberId) {
  return `${http.baseUrls.members}/Members/${memberId}/Thumbnail`;
}
