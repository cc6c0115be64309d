import { parseConstituencySearch } from '@/api/constituencies';
import { readSample } from './reference';

test('parses a recorded constituency search', () => {
  expect(parseConstituencySearch(readSample('members/constituency-search-postcode'))).toEqual({
    constituencies: [{ id: 3895, name: 'Bath' }],
    totalCount: 1,
  });
});
