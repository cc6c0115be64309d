import { View } from 'react-native';
import { Avatar } from '@/components/member/avatar';
import { PartyPanel } from '@/components/member/party-panel';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { describeMember } from '@/lib/member';
import { SetMyMpButton } from './set-my-mp-button';

/** The MP, or the vacancy, of the constituency that a lookup or the picker returned. */
export function ConstituencyCard({ constituency: { name, member }, onConfirm }) {
  return (
    <PartyPanel party={member?.party ?? null}>
      <View aria-live="polite" className="items-center gap-1 pt-1">
        {member ? <Avatar member={member} size={84} /> : <IconTile name="user-x" tone="secondary" />}
        <Text role="heading" variant="title" className="pt-1.5 text-center">
          {member?.name ?? name}
        </Text>
        <Text variant="caption" tone="secondary" className="text-center">
          {member ? describeMember(member) : 'Vacant'}
        </Text>
      </View>
      <SetMyMpButton member={member} onPress={onConfirm} />
    </PartyPanel>
  );
}
