import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { getMemberPath } from '@/lib/routes';
import { Avatar } from './avatar';

/** My MP, or my vacant constituency, beside `action`. They are separate controls, so a screen reader reaches both. */
export function MyMpRow({ constituency: { member, name }, action }) {
  const router = useRouter();
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <View className="max-w-full grow basis-52">
        <ListRow
          leading={member ? <Avatar member={member} /> : <IconTile name="user-x" tone="secondary" />}
          title={member?.name ?? 'Vacant'}
          subtitle={`${member ? 'Your MP' : 'Your seat'} · ${name}`}
          hasChevron={false}
          onPress={member ? () => router.navigate(getMemberPath(member.id)) : undefined}
        />
      </View>
      <View className="py-1.5 pr-3">{action}</View>
    </View>
  );
}
