import { compareStrings } from '@/lib/collections';
import { loadSnapshotConstituencies } from '@/store/snapshot';
import { HttpError } from '../http-error';
import { selectPage } from '../paging';
import { createSamplePetitions } from '../sample-petitions';

const DEFAULT_PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 50;

const compareSignatures = (first, second) => second.signatureCount - first.signatureCount;
const compareNewest = (getDate) => (first, second) => compareStrings(getDate(second), getDate(first));

/** The filter and order of each `state` query value. The default order is most signed first. */
const LISTS = {
  all: { filter: () => true },
  open: { filter: ({ state }) => state === 'open' },
  recent: { filter: ({ state }) => state === 'open', compare: compareNewest(({ openedDate }) => openedDate) },
  closed: { filter: ({ state }) => state === 'closed' },
  rejected: { filter: ({ state }) => state === 'rejected' },
  awaiting_response: { filter: ({ signatureCount, response }) => signatureCount >= 10_000 && !response },
  with_response: {
    filter: ({ response }) => response,
    compare: compareNewest(({ response }) => response.date),
  },
  awaiting_debate: { filter: ({ signatureCount, debate }) => signatureCount >= 100_000 && !debate },
  debated: { filter: ({ debate }) => debate?.date, compare: compareNewest(({ debate }) => debate.date) },
  not_debated: { filter: ({ debate }) => debate && !debate.date },
};

export const service = 'petitions';

/** `petitions` holds the records of sample-petitions.js. */
export function createState({ today }) {
  return { petitions: createSamplePetitions(today) };
}

/** Shares signatureCount unevenly. Like the real service, it omits a constituency with no signatures. */
export function listConstituencySignatures({ signatureCount }) {
  const constituencies = loadSnapshotConstituencies();
  return constituencies
    .map(({ id, name, onsCode }) => ({
      name,
      ons_code: onsCode,
      signature_count: Math.floor((signatureCount / constituencies.length) * (0.4 + (id % 101) / 100)),
    }))
    .filter((row) => row.signature_count > 0);
}

function formatPetition(petition) {
  const { state, response, debate } = petition;
  return {
    type: 'petition',
    id: petition.id,
    attributes: {
      action: petition.title,
      background: petition.background,
      additional_details: petition.details,
      committee_note: '',
      state,
      signature_count: petition.signatureCount,
      closing_date: state === 'open' ? petition.closingDate : undefined,
      opened_at: state === 'rejected' ? null : `${petition.openedDate}T10:00:00.000Z`,
      closed_at: state === 'closed' ? `${petition.closingDate}T22:59:59.999Z` : null,
      scheduled_debate_date: petition.scheduledDebateDate,
      creator_name: state === 'open' ? 'Sample Creator' : null,
      rejection: state === 'rejected' ? { code: 'irrelevant', details: petition.rejectionReason } : null,
      government_response: response && {
        responded_on: response.date,
        summary: response.summary,
        details: response.details,
      },
      debate: debate && {
        debated_on: debate.date,
        transcript_url: debate.date ? `https://hansard.parliament.uk/commons/${debate.date}` : '',
        video_url: debate.date ? 'https://parliamentlive.tv/Commons' : '',
        overview: debate.overview,
      },
    },
  };
}

function getPageSize(count) {
  return count >= 1 && count < 60 ? Math.min(Number(count), MAX_PAGE_SIZE) : DEFAULT_PAGE_SIZE;
}

function listPetitions({ query, state }) {
  const list = LISTS[query.state ?? 'all'];
  // The real service redirects an unknown state to an HTML page.
  if (!list) throw new HttpError(200, '<!doctype html><title>Petitions</title>');
  const petitions = state.petitions.filter(list.filter).sort(list.compare ?? compareSignatures);
  const page = Number(query.page ?? 1);
  const pageSize = getPageSize(query.count);
  const nextUrl = `https://petition.parliament.uk/petitions.json?page=${page + 1}`;
  return {
    links: { next: page * pageSize < petitions.length ? nextUrl : null },
    data: selectPage(petitions, { skip: (page - 1) * pageSize, take: pageSize }).map(formatPetition),
  };
}

function getPetition({ params, state }) {
  const petition = state.petitions.find(({ id }) => id === Number(params.id));
  if (!petition) throw new HttpError(404);
  const data = formatPetition(petition);
  if (petition.state !== 'rejected') {
    data.attributes.signatures_by_constituency = listConstituencySignatures(petition);
  }
  return { links: {}, data };
}

export const routes = [
  { path: '/petitions.json', parameters: ['state', 'page', 'count'], respond: listPetitions },
  { path: '/petitions/{id}.json', parameters: [], respond: getPetition },
];
