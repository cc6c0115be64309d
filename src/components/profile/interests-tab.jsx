import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useInterests } from '@/hooks/use-member-records';
import { describeInterestDates } from '@/lib/interest';
import { buildRowQuery } from './row-query';

function InterestEntry({ interest, isNested = false }) {
  const [firstLine, ...otherLines] = interest.lines;
  const dates = describeInterestDates(interest);
  return (
    <View className={isNested ? 'mt-2.5 border-l-2 border-border pl-3' : 'px-3.5 py-3'}>
      <View accessible className="gap-0.5">
        <Text variant={otherLines.length > 0 ? 'bodyStrong' : 'body'}>{firstLine}</Text>
        {otherLines.length > 0 && <Text variant="caption">{otherLines.join('\n')}</Text>}
        {dates !== '' && (
          <Text variant="footnote" tone="secondary" className="pt-0.5">
            {dates}
          </Text>
        )}
      </View>
      {interest.children.map((child) => (
        <InterestEntry key={child.id} interest={child} isNested />
      ))}
    </View>
  );
}

/** Returns the PagedList props of the Interests tab. */
export function useInterestsTab(member, { isEnabled }) {
  return {
    query: buildRowQuery(useInterests(member, { isEnabled }), (interests) => interests),
    renderRow: (interest) => <InterestEntry interest={interest} />,
    getSectionTitle: ({ category }) => category,
    empty: {
      icon: 'briefcase',
      title: 'No registered interests',
      message:
        member.status === 'former'
          ? 'The current register has no entries for this former member. Past registers are on Parliament’s website.'
          : 'The register has no entries for this member. Anything they register will appear here.',
    },
  };
}
