import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useOpenContribution } from '@/hooks/use-contribution';
import { useSpeeches } from '@/hooks/use-member-records';
import { formatMonth, formatShortDate } from '@/lib/date';
import { joinDetails } from '@/lib/format';

const EMPTY = {
  icon: 'mic',
  title: 'No speeches',
  message: 'Hansard has no spoken contributions from this member. New ones appear within a day or so.',
};

function SpeechRow({ contribution }) {
  const openContribution = useOpenContribution();
  return (
    <ListRow
      title={contribution.debateTitle}
      subtitle={joinDetails(formatShortDate(contribution.date), contribution.section)}
      onPress={() => openContribution(contribution)}
    >
      <Text variant="caption" numberOfLines={3} className="pt-1">
        {contribution.excerpt}
      </Text>
    </ListRow>
  );
}

/** Returns the PagedList props of the Speeches tab. */
export function useSpeechesTab(member, { isEnabled }) {
  return {
    query: useSpeeches(member, { isEnabled }),
    renderRow: (contribution) => <SpeechRow contribution={contribution} />,
    getSectionTitle: ({ date }) => formatMonth(date),
    empty: EMPTY,
  };
}
