import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import { formatLongDate } from '@/lib/date';
import { formatMajorityPercent } from '@/lib/election';
import { formatCount, formatQuantity, joinDetails } from '@/lib/format';

function CandidateBar({ candidate: { name, party, voteCount }, result }) {
  const { getPartyColor } = useTheme();
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full grow basis-32">
          <Text variant="bodyStrong">{name}</Text>
          {party && (
            <Text variant="caption" tone="secondary">
              {party.name}
            </Text>
          )}
        </View>
        <View className="items-end">
          <Text variant="heading" isTabular>
            {formatMajorityPercent({ majority: voteCount, validVoteCount: result.validVoteCount })}
          </Text>
          <Text variant="caption" tone="secondary" isTabular>
            {formatQuantity(voteCount, 'vote')}
          </Text>
        </View>
      </View>
      <ProgressBar fraction={voteCount / result.candidates[0].voteCount} color={getPartyColor(party)} />
    </View>
  );
}

/** Every candidate's votes, scaled to the winner's. */
export function ElectionBars({ result }) {
  return (
    <View className="gap-3.5 p-3.5">
      <Text variant="caption" tone="secondary">
        {joinDetails(
          `${result.isByElection ? 'By-election' : 'General election'}, ${formatLongDate(result.date)}`,
          `${formatCount(result.validVoteCount)} valid votes`,
        )}
      </Text>
      {result.candidates.map((candidate, index) => (
        <CandidateBar key={index} candidate={candidate} result={result} />
      ))}
    </View>
  );
}
