import { View } from 'react-native';
import { MemberRow } from '@/components/member/member-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListBody } from '@/components/ui/list-body';
import { ListRow } from '@/components/ui/list-row';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { HOUSES } from '@/constants/houses';
import { useOpenLink } from '@/hooks/use-device';
import { useRoster } from '@/hooks/use-roster';
import { getSpeaker } from '@/lib/attribution';
import { getHansardUrl } from '@/lib/contribution';
import { formatLongDate } from '@/lib/date';
import { joinDetails } from '@/lib/format';
import { convertHtmlToText } from '@/lib/html-text';

// A contribution can come from a list that was saved earlier, so these banners give no date.
const BANNERS = {
  offline: { icon: 'wifi-off', message: 'You’re offline. Showing what’s saved.' },
  failed: { icon: 'alert-circle', message: 'Couldn’t update. Showing what’s saved.' },
};

function SpeakerRow({ contribution }) {
  const speaker = getSpeaker(contribution, useRoster());
  if (!contribution.memberId) return <ListRow leading={<IconTile name="user" />} title={speaker.name} />;
  return <MemberRow member={{ ...speaker, id: contribution.memberId }} subtitle={speaker.partyLabel} />;
}

function ContributionHeader({ contribution, notice }) {
  const { debateTitle, date, house, section } = contribution;
  return (
    <View className="gap-2.5 pb-2.5">
      <View className="gap-1">
        <Text role="heading" variant="title">
          {debateTitle}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinDetails(formatLongDate(date), section ?? HOUSES[house].name)}
        </Text>
      </View>
      {notice && <Banner {...BANNERS[notice]} />}
      <Panel>
        <SpeakerRow contribution={contribution} />
      </Panel>
    </View>
  );
}

/** One speech in full. Paragraphs are virtualized, as a Budget speech has hundreds. */
export function ContributionView({ contribution, notice, onRefresh }) {
  const openLink = useOpenLink();
  const text = convertHtmlToText(contribution.html);
  const paragraphs = (text || 'Hansard has no text for this contribution.').split('\n');

  return (
    <ListBody
      data={paragraphs}
      onRefresh={onRefresh}
      renderItem={({ item, index }) => (
        <View
          className={`bg-panel px-4 pb-3.5 ${index === 0 ? 'rounded-t-panel pt-4' : ''} ${index === paragraphs.length - 1 ? 'rounded-b-panel' : ''}`}
        >
          <Text selectable>{item}</Text>
        </View>
      )}
      ListHeaderComponent={<ContributionHeader contribution={contribution} notice={notice} />}
      ListFooterComponent={
        <Button
          role="link"
          variant="outline"
          icon="external-link"
          label="Read the whole debate in Hansard"
          className="mt-2.5"
          onPress={() => openLink(getHansardUrl(contribution))}
        />
      }
    />
  );
}
