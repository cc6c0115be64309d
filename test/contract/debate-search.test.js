import { parseContributionSearch } from '@/api/hansard';
import { getSpeaker } from '@/lib/attribution';
import { convertHtmlToText } from '@/lib/html-text';
import { buildSnippet } from '@/lib/snippet';
import { loadSnapshotRoster } from '@/store/snapshot';
import { readSample } from './reference';

const { contributions } = parseContributionSearch(readSample('hansard/spoken'));

test('reads the party of each recorded result that has one', () => {
  const roster = { parties: loadSnapshotRoster().parties, membersById: new Map() };

  expect(contributions.map((contribution) => getSpeaker(contribution, roster).partyLabel)).toEqual([
    'Crossbench',
    'Green Party',
    'Labour (Co-op)',
    null,
  ]);
});

test.each(contributions)('highlights a search word in the recorded speech by $speakerName', ({ html }) => {
  expect(buildSnippet(convertHtmlToText(html), 'border security')).toContainEqual({
    text: expect.stringMatching(/^(border|security)/i),
    isMatch: true,
  });
});
