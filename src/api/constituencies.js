import * as v from 'valibot';
import { CountSchema, IdSchema, OptionalDateSchema, parseBody, TextSchema } from './schema';

const PAGE_SIZE = 20;

const ConstituencySearchSchema = v.object({
  items: v.array(
    v.object({ value: v.object({ id: IdSchema, name: TextSchema, endDate: OptionalDateSchema }) }),
  ),
  totalResults: CountSchema,
});

/** Returns `{ constituencies: [{ id, name }], totalCount }`. Abolished seats are in totalCount only. */
export function parseConstituencySearch(body) {
  const { items, totalResults } = parseBody(ConstituencySearchSchema, body, 'Constituency search');
  return {
    constituencies: items
      .filter(({ value }) => value.endDate === null)
      .map(({ value }) => ({ id: value.id, name: value.name })),
    totalCount: totalResults,
  };
}

/** Returns every current constituency, vacant or not. */
export async function fetchConstituencies(http) {
  const constituencies = [];
  for (let skip = 0, totalCount = Infinity; skip < totalCount; skip += PAGE_SIZE) {
    const params = { skip, take: PAGE_SIZE };
    const page = parseConstituencySearch(
      await http.getJson('members', '/Location/Constituency/Search', { params }),
    );
    constituencies.push(...page.constituencies);
    totalCount = page.totalCount;
  }
  return constituencies;
}
