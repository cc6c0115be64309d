import geographyTable from '@/data/constituency-geography.json';
import metadata from '@/data/metadata.json';
import { encodeDivisions } from '@/lib/division-table';
import { encodeRoster } from '@/lib/roster';
import { decodeTable, encodeTable } from '@/lib/table';
import { fetchNewestDigests } from './fetch-digests';
import { fetchElectionResults, fetchEmails, fetchMembership } from './fetch-member-data';
import { validateByteCount, validateCoverage, validateMembership } from './validate-snapshot';
import { writeSnapshot } from './write-snapshot';

/**
 * Fetches and validates the snapshot, then replaces the files in outputDirectory. Nothing is written before the
 * last request succeeds. constituency-geography.json is in no Parliament API, and is copied unchanged.
 */
export async function refreshSnapshot({ http, clock, outputDirectory, log }) {
  const asOf = clock.getToday();
  const generatedAtMs = clock.getNowMs();

  log('Fetching constituencies and members');
  const { roster, constituencies } = await fetchMembership(http, asOf);
  validateMembership({ roster, constituencies, geography: decodeTable(geographyTable) });

  // The digests precede the 2,100 member requests, so a fault in another service ends the run early.
  const { digests, divisions } = await fetchNewestDigests(http, { asOf, generatedAtMs, log });

  const emails = await fetchEmails(http, roster.members, log);
  validateCoverage('emails', emails, roster.members);
  const mps = roster.members.filter(({ house }) => house === 'commons');
  const electionResults = await fetchElectionResults(http, mps, log);
  validateCoverage('election results', electionResults, mps);

  const textsByFileName = {
    'constituencies.json': JSON.stringify(encodeTable(constituencies)),
    'constituency-geography.json': JSON.stringify(geographyTable),
    'digests.json': JSON.stringify(digests),
    'divisions.json': JSON.stringify(encodeDivisions({ asOf, divisions })),
    'election-results.json': JSON.stringify(encodeTable(electionResults)),
    'emails.json': JSON.stringify(emails),
    'metadata.json': JSON.stringify({ ...metadata, asOf }, null, 2),
    'roster.json': JSON.stringify(encodeRoster(roster)),
  };
  const byteCount = Buffer.byteLength(Object.values(textsByFileName).join(''));
  validateByteCount(byteCount);

  writeSnapshot(outputDirectory, textsByFileName);
  log(`Wrote the snapshot of ${asOf} to ${outputDirectory}: ${Math.round(byteCount / 1000)} kB`);
}
