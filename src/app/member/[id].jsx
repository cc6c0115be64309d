import { useLocalSearchParams } from 'expo-router';
import { MemberProfile } from '@/components/profile/member-profile';
import { PendingScreen } from '@/components/profile/pending-screen';
import { ProfileSkeleton } from '@/components/profile/profile-skeleton';
import { useMember } from '@/hooks/use-member';
import { parseRouteId } from '@/lib/routes';

const NOT_FOUND = { title: 'Member not found', message: 'Parliament has no record of this member.' };

function IdentifiedMember({ memberId }) {
  const query = useMember(memberId);
  if (query.status === 'ready') return <MemberProfile memberQuery={query} />;
  return <PendingScreen query={query} notFound={NOT_FOUND} skeleton={<ProfileSkeleton />} />;
}

export default function MemberScreen() {
  const memberId = parseRouteId(useLocalSearchParams().id);
  if (memberId === null) return <PendingScreen notFound={NOT_FOUND} />;
  return <IdentifiedMember key={memberId} memberId={memberId} />;
}
