import { Text } from '@/components/ui/text';
import { useCareer } from '@/hooks/use-member-records';
import { buildTimeline } from '@/lib/career';
import { ElectionBars } from './election-bars';
import { buildRowQuery } from './row-query';
import { Timeline } from './timeline';

const EMPTY = {
  icon: 'book-open',
  title: 'No biography yet',
  message: 'Parliament hasn’t published one for this member. It will appear here when it does.',
};

/** Returns one row for each section that has content. The row's id is the section's title. */
function buildSections({ synopsis, entries }, { member, electionResult }) {
  const timeline = buildTimeline(entries, member);
  const currentEntries = timeline.filter(({ isCurrent }) => isCurrent);
  const pastEntries = timeline.filter(({ isCurrent }) => !isCurrent);

  return [
    { id: 'About', content: synopsis && <Text className="p-3.5">{synopsis}</Text> },
    {
      id: 'Now',
      content: currentEntries.length > 0 && <Timeline entries={currentEntries} house={member.house} />,
    },
    {
      id: 'Previously',
      content: pastEntries.length > 0 && <Timeline entries={pastEntries} house={member.house} />,
    },
    { id: 'Last election', content: electionResult?.candidates && <ElectionBars result={electionResult} /> },
  ].filter(({ content }) => content);
}

/** Returns the PagedList props of the Career & Bio tab. */
export function useCareerTab(member, { isEnabled, electionResult }) {
  return {
    query: buildRowQuery(useCareer(member, { isEnabled }), (career) =>
      buildSections(career, { member, electionResult }),
    ),
    renderRow: ({ content }) => content,
    getSectionTitle: ({ id }) => id,
    empty: EMPTY,
  };
}
