import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { HOUSES } from '@/constants/houses';
import { useLocalDivision } from '@/hooks/use-division';
import { useMyMp } from '@/hooks/use-roster';
import { formatDivisionDetails, getDisplayedVote, getResultLabel, getTitleNote } from '@/lib/division';
import { joinDetails } from '@/lib/format';
import { getDivisionPath } from '@/lib/routes';
import { SplitBar } from './split-bar';
import { VoteBadge } from './vote-badge';

/**
 * The row for a division summary, to be placed in a Panel or PanelSegment. It shows my MP's vote when the division
 * is saved or bundled, and sends no request.
 */
export function DivisionRow({ division }) {
  const router = useRouter();
  const myMp = useMyMp();
  const hasMyMp = myMp !== null && division.house === 'commons';
  const localDivision = useLocalDivision(division, { isEnabled: hasMyMp || division.isProvisional });
  const myVote = hasMyMp && localDivision ? getDisplayedVote(localDivision, myMp) : null;
  // A saved copy has the official figures that a provisional summary lacks.
  const summary = division.isProvisional ? (localDivision ?? division) : division;
  const { house, title, ayeCount, noCount, isProvisional } = summary;
  const titleNote = getTitleNote(summary);

  return (
    <Touchable className="gap-2 px-3.5 py-3" onPress={() => router.navigate(getDivisionPath(division))}>
      <View className="gap-0.5">
        <Text variant="footnote" tone="secondary">
          {joinDetails(formatDivisionDetails(summary), isProvisional && 'Provisional count')}
        </Text>
        <Text variant="bodyStrong">{title}</Text>
        {titleNote && (
          <Text variant="caption" tone="secondary">
            {titleNote}
          </Text>
        )}
      </View>
      <SplitBar ayeCount={ayeCount} noCount={noCount} />
      <View className="min-h-[26px] flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <View className="shrink flex-row flex-wrap items-center gap-x-2.5">
          <Text variant="captionStrong" tone="aye" isTabular>
            {`${HOUSES[house].ayeLabel} ${ayeCount}`}
          </Text>
          <Text variant="captionStrong" tone="no" isTabular>
            {`${HOUSES[house].noLabel} ${noCount}`}
          </Text>
          <Text variant="caption" className="shrink">
            {getResultLabel(summary)}
          </Text>
        </View>
        {myVote && (
          <View className="shrink flex-row items-center gap-2">
            <Text variant="caption" tone="secondary">
              Your MP
            </Text>
            <VoteBadge vote={myVote} house={house} />
          </View>
        )}
      </View>
    </Touchable>
  );
}
