import { View } from 'react-native';
import { Avatar } from '@/components/member/avatar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { HOUSES } from '@/constants/houses';
import { useOpenContribution } from '@/hooks/use-contribution';
import { useRoster } from '@/hooks/use-roster';
import { useTheme } from '@/hooks/use-theme';
import { getSpeaker } from '@/lib/attribution';
import { formatShortDate } from '@/lib/date';
import { joinDetails } from '@/lib/format';
import { convertHtmlToText } from '@/lib/html-text';
import { buildSnippet } from '@/lib/snippet';

function Snippet({ html, searchTerm }) {
  const { colors } = useTheme();
  const matchStyle = { backgroundColor: colors.warning };
  return (
    <Text>
      {buildSnippet(convertHtmlToText(html), searchTerm).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="snippet-match" variant="bodyStrong" tone="warningText" style={matchStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function DebateResultRow({ contribution, searchTerm }) {
  const openContribution = useOpenContribution();
  const speaker = getSpeaker(contribution, useRoster());
  const house = HOUSES[contribution.house];

  return (
    <Touchable
      testID="debate-result"
      className="gap-2.5 p-3.5"
      onPress={() => openContribution(contribution)}
    >
      <View className="flex-row items-center gap-3">
        <Avatar member={speaker} />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{speaker.name}</Text>
          <Text variant="caption" tone="secondary">
            {joinDetails(speaker.partyLabel, formatShortDate(contribution.date))}
          </Text>
        </View>
      </View>
      <Snippet html={contribution.html} searchTerm={searchTerm} />
      <Text variant="caption" tone="secondary">
        <Text variant="captionStrong" tone={house.linkTone}>
          {house.name}
        </Text>
        {` · ${contribution.debateTitle}`}
      </Text>
    </Touchable>
  );
}
