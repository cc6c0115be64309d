import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { DivisionRow } from '@/components/division/division-row';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Panel } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';
import { describeMissingVotes } from '@/lib/digest-text';
import { findItemDivision, listDigestItems } from '@/lib/weekly-digest';

export function KeyVotesSection({ digest, isCurrentWeek }) {
  const router = useRouter();

  return (
    <>
      <SectionHeading title="Key votes">
        <Button
          variant="link"
          label="See all"
          aria-label="See all votes"
          onPress={() => router.navigate('/divisions')}
        />
      </SectionHeading>
      <View className="gap-2.5">
        {listDigestItems(digest, 'division').map((item) => (
          <Panel key={item.refId}>
            <DivisionRow division={findItemDivision(digest, item)} />
          </Panel>
        ))}
        {digest.divisions.length === 0 && (
          <Panel>
            <ListRow
              leading={<IconTile name="check-square" />}
              title={describeMissingVotes(digest, isCurrentWeek)}
              subtitle="Much business is agreed without a vote"
            />
          </Panel>
        )}
      </View>
    </>
  );
}
