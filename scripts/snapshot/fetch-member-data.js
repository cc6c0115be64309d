import { isNotFoundError } from '@/api/api-error';
import { fetchConstituencies } from '@/api/constituencies';
import { fetchMemberElectionResult } from '@/api/election-result';
import { fetchMemberEmail } from '@/api/member-contact';
import { fetchSpeakerAndDeputyIds } from '@/api/members';
import { fetchRoster } from '@/api/roster';
import { compareStrings } from '@/lib/collections';
import { foldText } from '@/lib/search-text';

const PROGRESS_INTERVAL = 100;

/** Returns `{ roster, constituencies }`, in a stable order so that a refresh changes only the rows that differ. */
export async function fetchMembership(http, asOf) {
  const constituencies = await fetchConstituencies(http);
  const roster = await fetchRoster(http, { asOf, chairIds: await fetchSpeakerAndDeputyIds(http, asOf) });
  constituencies.sort((first, second) => compareStrings(foldText(first.name), foldText(second.name)));
  roster.members.sort((first, second) => first.id - second.id);
  return { roster, constituencies };
}

/** Returns `[member, value]` for each member who has a value. A 404 means that the member has none. */
async function fetchForEachMember(members, fetchValue, reportProgress) {
  const entries = [];
  for (const [index, member] of members.entries()) {
    if (index % PROGRESS_INTERVAL === 0) reportProgress(`${index} of ${members.length}`);
    const value = await fetchValue(member.id).catch((error) => {
      if (isNotFoundError(error)) return null;
      throw new Error(`Fetch failed for memberId=${member.id}: ${error.message}`, { cause: error });
    });
    if (value !== null) entries.push([member, value]);
  }
  return entries;
}

/** Returns `[memberId, email]` pairs. */
export async function fetchEmails(http, members, log) {
  const entries = await fetchForEachMember(
    members,
    (memberId) => fetchMemberEmail(http, memberId),
    (progress) => log(`Contacts: ${progress}`),
  );
  return entries.map(([member, email]) => [member.id, email]);
}

/** Returns the records of getSnapshotElectionResult in src/store/snapshot.js. */
export async function fetchElectionResults(http, mps, log) {
  const entries = await fetchForEachMember(
    mps,
    (memberId) => fetchMemberElectionResult(http, memberId),
    (progress) => log(`Election results: ${progress}`),
  );
  return entries.map(([member, { date, isByElection, majority, validVoteCount }]) => ({
    memberId: member.id,
    constituencyId: member.constituencyId,
    date,
    isByElection,
    majority,
    validVoteCount,
  }));
}
