import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { DivisionReplay } from '@/components/replay/division-replay';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Panel, RowGroup } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { HOUSES } from '@/constants/houses';
import { useOpenLink } from '@/hooks/use-device';
import { useRoster } from '@/hooks/use-roster';
import { formatShortDate } from '@/lib/date';
import { formatDivisionDetails, getDivisionUrl, isTellerVote } from '@/lib/division';
import { getCountNote, getSeatNote } from '@/lib/division-notes';
import { listDissenters, listVoters } from '@/lib/division-voters';
import { joinDetails } from '@/lib/format';
import { getDivisionVotersPath } from '@/lib/routes';
import { MyMpVote } from './my-mp-vote';
import { PartyBreakdown } from './party-breakdown';
import { VoterRow } from './voter-row';

const MAX_LISTED_DISSENTER_COUNT = 5;

function Note({ children }) {
  return (
    <Text variant="footnote" tone="secondary" className="px-1">
      {children}
    </Text>
  );
}

function DissenterSection({ division, voters }) {
  const router = useRouter();
  const dissenters = listDissenters(division, voters);
  if (dissenters.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Voted against most of their party" />
      <RowGroup className="mb-2">
        {dissenters.slice(0, MAX_LISTED_DISSENTER_COUNT).map((voter) => (
          <VoterRow key={voter.id} voter={voter} />
        ))}
        {dissenters.length > MAX_LISTED_DISSENTER_COUNT && (
          <ListRow
            title={`See all ${dissenters.length}`}
            onPress={() => router.navigate(getDivisionVotersPath(division, 'dissenters'))}
          />
        )}
      </RowGroup>
      <Note>
        Compared with those in their party who voted. The record doesn’t say how a party asked them to vote.
      </Note>
    </View>
  );
}

function TellerSection({ house, voters }) {
  const tellers = ['teller_aye', 'teller_no'].flatMap((vote) =>
    voters.filter((voter) => voter.vote === vote),
  );
  return (
    <View>
      <SectionHeading title="Tellers" />
      <RowGroup className="mb-2">
        {tellers.map((voter) => (
          <VoterRow key={voter.id} voter={voter} subtitle={voter.party.name} />
        ))}
      </RowGroup>
      <Note>{`Tellers count the votes, and ${house === 'lords' ? 'are' : 'aren’t'} included in the tally.`}</Note>
    </View>
  );
}

/** Everything about one division. `asOf` is the date of this copy. */
export function DivisionDetails({ division, asOf }) {
  const router = useRouter();
  const openLink = useOpenLink();
  const roster = useRoster();
  // A new array would rebuild the replay, and React Compiler does not cache this call.
  const voters = useMemo(() => listVoters(division, roster), [division, roster]);
  const { house, title, motionText, isProvisional } = division;
  const countNote = getCountNote(division, voters);

  return (
    <View className="gap-2.5">
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text selectable variant="caption" tone="secondary">
          {joinDetails(house === 'lords' && HOUSES.lords.name, formatDivisionDetails(division))}
        </Text>
      </View>
      <DivisionReplay division={division} voters={voters} />
      {house === 'commons' && <MyMpVote division={division} voters={voters} />}
      {countNote && <Note>{countNote}</Note>}
      <Note>{getSeatNote(division)}</Note>
      {motionText && (
        <View>
          <SectionHeading title="The question" />
          <Panel className="px-3.5 py-3">
            <Text selectable variant="caption">
              {motionText}
            </Text>
          </Panel>
        </View>
      )}
      <View>
        <SectionHeading
          title="By party"
          hint={isProvisional ? `Parties as of ${formatShortDate(asOf)}` : 'Parties on the day'}
        />
        <PartyBreakdown division={division} voters={voters} />
      </View>
      <Button
        variant="outline"
        icon="search"
        label={house === 'lords' ? 'Find a peer’s vote' : 'Find an MP’s vote'}
        onPress={() => router.navigate(getDivisionVotersPath(division, 'all'))}
      />
      <DissenterSection division={division} voters={voters} />
      {voters.some(({ vote }) => isTellerVote(vote)) && <TellerSection house={house} voters={voters} />}
      <Button
        role="link"
        variant="outline"
        icon="external-link"
        label="See the official record"
        className="mt-1.5"
        onPress={() => openLink(getDivisionUrl(division))}
      />
    </View>
  );
}
