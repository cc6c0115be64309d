import { FindMyMpPrompt } from '@/components/member/find-my-mp-prompt';
import { MemberRow } from '@/components/member/member-row';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Panel } from '@/components/ui/panel';
import { useMyConstituency } from '@/hooks/use-roster';
import { formatLongDate } from '@/lib/date';
import { getDisplayedVote } from '@/lib/division';
import { joinDetails } from '@/lib/format';
import { VoterRow } from './voter-row';

function MyMpRow({ myMp, division, voters }) {
  const vote = getDisplayedVote(division, myMp);
  if (vote === null) {
    return (
      <MemberRow
        member={myMp}
        subtitle={`Your MP since ${formatLongDate(myMp.startDate)}, after this vote`}
      />
    );
  }
  const voter = voters.find(({ id }) => id === myMp.id) ?? { ...myMp, vote };
  return <VoterRow voter={voter} subtitle={joinDetails('Your MP', voter.party.name)} />;
}

/** What my MP did in a Commons division, or why that cannot be shown. */
export function MyMpVote({ division, voters }) {
  const constituency = useMyConstituency();
  if (!constituency?.member) {
    return (
      <Panel>
        {constituency ? (
          <ListRow
            leading={<IconTile name="map-pin" />}
            title={constituency.name}
            subtitle="Your seat is vacant"
          />
        ) : (
          <FindMyMpPrompt subtitle="See how they voted" />
        )}
      </Panel>
    );
  }
  return (
    <Panel testID="my-mp-vote" className="border-2 border-accent">
      <MyMpRow myMp={constituency.member} division={division} voters={voters} />
    </Panel>
  );
}
