import { useLocalSearchParams } from 'expo-router';
import { ProfileHeader } from '@/components/member/profile-header';
import { OfficialLinkButton } from '@/components/ui/official-link-button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StateView } from '@/components/ui/state-view';
import { useMemberProfile } from '@/hooks/use-member';
import { getMemberWebUrl } from '@/lib/member';
import { parseRouteId } from '@/lib/routes';

export default function MemberScreen() {
  const profile = useMemberProfile(parseRouteId(useLocalSearchParams().id));
  return (
    <Screen headerRight={profile && <OfficialLinkButton url={getMemberWebUrl(profile.member.id)} />}>
      <ScrollBody>
        {profile ? (
          <ProfileHeader {...profile} />
        ) : (
          <StateView
            icon="help-circle"
            title="Member not found"
            message="Parliament has no record of this member."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
