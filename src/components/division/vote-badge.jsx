import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getVoteLabel } from '@/lib/division';

const AYE_STYLE = { icon: 'check', tone: 'aye', backgroundClass: 'bg-ayeTint' };
const NO_STYLE = { icon: 'x', tone: 'no', backgroundClass: 'bg-noTint' };
const NEUTRAL_STYLE = { icon: null, tone: 'secondary', backgroundClass: 'bg-background' };

const STYLES_BY_VOTE = { aye: AYE_STYLE, teller_aye: AYE_STYLE, no: NO_STYLE, teller_no: NO_STYLE };

/** `vote` is a result of getDisplayedVote. */
export function VoteBadge({ vote, house }) {
  const { icon, tone, backgroundClass } = STYLES_BY_VOTE[vote] ?? NEUTRAL_STYLE;
  return (
    <View className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${backgroundClass}`}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="captionStrong" tone={tone} className="shrink">
        {getVoteLabel(vote, house)}
      </Text>
    </View>
  );
}
