import { useRouter } from 'expo-router';
import { MemberRow } from '@/components/member/member-row';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';
import { useRoster } from '@/hooks/use-roster';
import { getMemberPath } from '@/lib/routes';

function SponsorRow({ sponsor: { memberId, name, organizationName } }) {
  const router = useRouter();
  const member = useRoster().membersById.get(memberId);
  if (member) return <MemberRow member={member} subtitle={organizationName ?? undefined} />;
  if (!memberId) return <ListRow leading={<IconTile name="briefcase" />} title={organizationName} />;
  return (
    <ListRow
      leading={<IconTile name="user" />}
      title={name}
      subtitle={organizationName}
      onPress={() => router.navigate(getMemberPath(memberId))}
    />
  );
}

export function BillSponsors({ sponsors }) {
  if (sponsors.length === 0) return null;
  return (
    <>
      <SectionHeading title={sponsors.length === 1 ? 'Sponsor' : 'Sponsors'} />
      <RowGroup>
        {sponsors.map((sponsor, index) => (
          <SponsorRow key={index} sponsor={sponsor} />
        ))}
      </RowGroup>
    </>
  );
}
