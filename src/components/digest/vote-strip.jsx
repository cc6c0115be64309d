import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { groupByKey } from '@/lib/collections';
import { getVoteLabel } from '@/lib/division';

const AYE_STYLE = { tone: 'aye', backgroundClass: 'bg-aye' };
const NO_STYLE = { tone: 'no', backgroundClass: 'bg-no' };
const UNRECORDED_STYLE = { tone: 'secondary', backgroundClass: 'bg-vacant' };

/** In the order of the legend. */
const STYLES_BY_VOTE = {
  aye: AYE_STYLE,
  teller_aye: AYE_STYLE,
  no: NO_STYLE,
  teller_no: NO_STYLE,
  both: { tone: 'foreground', backgroundClass: 'bg-foreground' },
  absent: UNRECORDED_STYLE,
  unknown: UNRECORDED_STYLE,
  unlisted: UNRECORDED_STYLE,
};

/** One segment for each of an MP's `votes`, above the count of each kind. */
export function VoteStrip({ votes }) {
  const groupsByVote = groupByKey(votes, (vote) => vote);
  return (
    <View className="gap-1.5 pt-1.5">
      <View aria-hidden className="h-2 flex-row gap-0.5">
        {votes.map((vote, index) => (
          <View key={index} className={`flex-1 rounded-full ${STYLES_BY_VOTE[vote].backgroundClass}`} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-2.5">
        {Object.entries(STYLES_BY_VOTE)
          .filter(([vote]) => groupsByVote.has(vote))
          .map(([vote, { tone }]) => (
            <Text key={vote} variant="footnoteStrong" tone={tone} className="shrink" isTabular>
              {`${getVoteLabel(vote, 'commons')} ${groupsByVote.get(vote).length}`}
            </Text>
          ))}
      </View>
    </View>
  );
}
