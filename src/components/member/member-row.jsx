import { useRouter } from 'expo-router';
import { ListRow } from '@/components/ui/list-row';
import { getMemberSubtitle } from '@/lib/member';
import { getMemberPath } from '@/lib/routes';
import { Avatar } from './avatar';

/** A row that opens the profile of `member` (`{ id, name, house, party }`). It takes ListRow's props too. */
export function MemberRow({ member, subtitle = getMemberSubtitle(member), ...props }) {
  const router = useRouter();
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.name}
      subtitle={subtitle}
      onPress={() => router.navigate(getMemberPath(member.id))}
      {...props}
    />
  );
}
