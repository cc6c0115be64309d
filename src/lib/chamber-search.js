import { PARTY_ALIASES } from '@/constants/parties';
import { buildSearchText, createMatcher, splitQuery } from './search-text';

const IGNORED_PARTY_WORDS = ['the', 'and', 'party'];

const indexesBySeats = new WeakMap();

const listPartyTerms = (party) => [party.name, party.abbreviation ?? '', ...(PARTY_ALIASES[party.id] ?? [])];

/** The same key for every spelling of a party's term: "Lib Dem", "dem, lib" and "the Lib Dem party". */
function buildPartyKey(term) {
  return splitQuery(term)
    .filter((word) => !IGNORED_PARTY_WORDS.includes(word))
    .sort()
    .join(' ');
}

function buildSearchIndex(seats) {
  const parties = [...new Set(seats.map(({ party }) => party))].filter(Boolean);
  const partyTexts = new Map(parties.map((party) => [party, buildSearchText(...listPartyTerms(party))]));
  const partiesByKey = new Map(
    parties.flatMap((party) => listPartyTerms(party).map((term) => [buildPartyKey(term), party])),
  );
  partiesByKey.delete('');

  const entries = seats.map((seat) => {
    const { member, party, title } = seat;
    const nameText = member
      ? buildSearchText(member.name, member.constituencyName ?? '')
      : buildSearchText(title);
    const cooperativeText = member?.isCooperative ? ' co op coop' : '';
    return { seat, nameText, fullText: nameText + (partyTexts.get(party) ?? ' vacant') + cooperativeText };
  });
  return { partiesByKey, entries };
}

/** Builds the index of `seats` on first use. Calling it when the field gains focus keeps the first keystroke fast. */
export function getSearchIndex(seats) {
  if (!indexesBySeats.has(seats)) indexesBySeats.set(seats, buildSearchIndex(seats));
  return indexesBySeats.get(seats);
}

/**
 * Returns `{ party, matches, otherMatches }`. When `query` names a party, `matches` is exactly that party's seats
 * and otherMatches holds the other seats whose name or constituency matches. Otherwise `party` is null, and
 * `matches` holds the seats whose name, party and constituency together contain every word of the query.
 */
export function searchSeats(seats, query) {
  const { partiesByKey, entries } = getSearchIndex(seats);
  const party = partiesByKey.get(buildPartyKey(query)) ?? null;
  const isMatch = createMatcher(query);
  const selectSeats = (predicate) => entries.filter(predicate).map(({ seat }) => seat);

  if (!party) return { party, matches: selectSeats(({ fullText }) => isMatch(fullText)), otherMatches: [] };
  return {
    party,
    matches: selectSeats(({ seat }) => seat.party === party),
    otherMatches: selectSeats(({ seat, nameText }) => seat.party !== party && isMatch(nameText)),
  };
}
