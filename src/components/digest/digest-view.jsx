import { View } from 'react-native';
import { StaleBanner } from '@/components/ui/banner';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { useCurrentWeekStart } from '@/hooks/use-digest';
import { useMyMpVotes } from '@/hooks/use-my-mp-votes';
import { describeDigestSources, describeMissingVotes } from '@/lib/digest-text';
import { hasActivity, isSourceComplete, listDigestItems } from '@/lib/weekly-digest';
import { HeadlineList } from './headline-list';
import { ItemSection } from './item-section';
import { KeyVotesSection } from './key-votes-section';
import { MyMpSection } from './my-mp-section';
import { WeekHero } from './week-hero';

/** The whole of one week. `notice` and `asOf` go to StaleBanner. */
export function DigestView({ digest, notice, asOf, onOpenPicker }) {
  const isCurrentWeek = digest.weekStart === useCurrentWeekStart();
  const myVotes = useMyMpVotes(digest);

  return (
    <>
      <WeekHero
        weekStart={digest.weekStart}
        digest={digest}
        myVoteCounts={myVotes.counts}
        onOpenPicker={onOpenPicker}
      />
      <StaleBanner notice={notice} asOf={asOf} className="mt-2.5" />
      {hasActivity(digest) ? (
        <>
          <HeadlineList digest={digest} />
          <MyMpSection digest={digest} myVotes={myVotes} />
          <KeyVotesSection digest={digest} isCurrentWeek={isCurrentWeek} />
        </>
      ) : (
        <View className="pt-2.5">
          <StateView
            icon={digest.isRecess ? 'moon' : 'clock'}
            title={describeMissingVotes(digest, isCurrentWeek)}
            message="Choose another week to see its votes and bills."
            action={{ label: 'Choose another week', icon: 'calendar', onPress: onOpenPicker }}
          />
        </View>
      )}
      <ItemSection
        title="Bills that moved"
        hint={isSourceComplete(digest, 'bills') ? null : 'A selection'}
        items={listDigestItems(digest, 'bill')}
      />
      <ItemSection title="Petitions" items={listDigestItems(digest, 'petition')} />
      <Text variant="footnote" tone="secondary" className="px-1 pt-4">
        {describeDigestSources(digest)}
      </Text>
    </>
  );
}
