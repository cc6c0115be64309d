import { useRouter } from 'expo-router';
import { useState } from 'react';
import { VoteBadge } from '@/components/division/vote-badge';
import { FindMyMpPrompt } from '@/components/member/find-my-mp-prompt';
import { MemberRow } from '@/components/member/member-row';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';
import { useMyConstituency } from '@/hooks/use-roster';
import { describeMemberWeek } from '@/lib/digest-text';
import { formatDivisionDetails } from '@/lib/division';
import { getDivisionPath } from '@/lib/routes';
import { ExpandRow } from './expand-row';
import { VoteStrip } from './vote-strip';

const PENDING_MESSAGES = {
  loading: 'Loading their votes…',
  offline: 'Their votes are available when online',
  error: 'Couldn’t load their votes',
};

function VoteRow({ division, vote }) {
  const router = useRouter();
  return (
    <ListRow
      title={division.title}
      subtitle={formatDivisionDetails(division)}
      trailing={<VoteBadge vote={vote} house="commons" />}
      onPress={() => router.navigate(getDivisionPath(division))}
    />
  );
}

function MyMpVotes({ member, digest, myVotes }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { status, counts, nonVotingReason } = myVotes;
  const rows = nonVotingReason ? [] : myVotes.rows.filter(({ vote }) => vote !== null);
  const subtitle = counts
    ? describeMemberWeek(member, digest, counts)
    : (nonVotingReason ?? PENDING_MESSAGES[status]);

  return (
    <RowGroup>
      <MemberRow member={member} subtitle={subtitle}>
        {counts?.votedCount > 0 && <VoteStrip votes={rows.map(({ vote }) => vote).reverse()} />}
      </MemberRow>
      {status === 'error' && (
        <Button variant="link" icon="refresh-cw" label="Try again" onPress={myVotes.retry} />
      )}
      {isExpanded && rows.map((row) => <VoteRow key={row.division.id} {...row} />)}
      {rows.length > 0 && (
        <ExpandRow
          label={counts ? 'Show each vote' : 'Show saved votes'}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}

/** `myVotes` is the result of useMyMpVotes for `digest`. */
export function MyMpSection({ digest, myVotes }) {
  const constituency = useMyConstituency();
  return (
    <>
      <SectionHeading title="Your MP" hint={constituency?.name} />
      {constituency?.member ? (
        <MyMpVotes member={constituency.member} digest={digest} myVotes={myVotes} />
      ) : (
        <RowGroup>
          {constituency ? (
            <ListRow
              leading={<IconTile name="user" />}
              title="Vacant"
              subtitle="Your constituency has no MP at the moment"
            />
          ) : (
            <FindMyMpPrompt subtitle="See how they voted each week" />
          )}
        </RowGroup>
      )}
    </>
  );
}
