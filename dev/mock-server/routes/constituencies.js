import { loadSnapshotConstituencies } from '@/store/snapshot';
import { formatTimestamp } from '../member-format';
import { selectPage } from '../paging';

const MAX_PAGE_SIZE = 20;

export const service = 'members';

/** `constituencies` holds `{ id, name, endDate }` for each of the snapshot's seats. */
export function createState() {
  return {
    constituencies: loadSnapshotConstituencies().map(({ id, name }) => ({ id, name, endDate: null })),
  };
}

function searchConstituencies({ query, state }) {
  const page = selectPage(state.constituencies, {
    ...query,
    defaultTake: MAX_PAGE_SIZE,
    maxTake: MAX_PAGE_SIZE,
  });
  return {
    items: page.map(({ id, name, endDate }) => ({
      value: { id, name, endDate: formatTimestamp(endDate) },
      links: [],
    })),
    totalResults: state.constituencies.length,
  };
}

export const routes = [
  { path: '/Location/Constituency/Search', parameters: ['skip', 'take'], respond: searchConstituencies },
];
