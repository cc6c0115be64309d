import { getMemberPhotoUrl } from '@/api/members';
import { useRuntime } from './use-runtime';

export function useMemberPhotoUrl(memberId) {
  return getMemberPhotoUrl(useRuntime().http, memberId);
}
