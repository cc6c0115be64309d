import { useLocalSearchParams } from 'expo-router';
import { DIVISION_NOT_FOUND, DivisionNotFoundScreen } from '@/components/division/division-states';
import { VoterList } from '@/components/division/voter-list';
import { PendingView } from '@/components/ui/record-view';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useDivision, useDivisionReference } from '@/hooks/use-division';
import { useRoster } from '@/hooks/use-roster';
import { listVoters, selectVoterGroup } from '@/lib/division-voters';

function VotersScreen({ reference }) {
  const { group } = useLocalSearchParams();
  const roster = useRoster();
  const record = useDivision(reference);
  const division = record.data;

  if (!division) {
    return (
      <Screen title="Division">
        <ScrollBody>
          <PendingView query={record} notFound={DIVISION_NOT_FOUND} />
        </ScrollBody>
      </Screen>
    );
  }
  const { title, voters } = selectVoterGroup(division, listVoters(division, roster), group);
  return (
    <Screen title={title}>
      <VoterList record={record} voters={voters} />
    </Screen>
  );
}

export default function VotersRoute() {
  const reference = useDivisionReference();
  return reference ? <VotersScreen reference={reference} /> : <DivisionNotFoundScreen />;
}
