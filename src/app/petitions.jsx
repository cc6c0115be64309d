import { useState } from 'react';
import { View } from 'react-native';
import { PetitionRow } from '@/components/petition/petition-row';
import { PagedList } from '@/components/ui/paged-list';
import { PillGroup } from '@/components/ui/pill-group';
import { ProgressRowSkeleton } from '@/components/ui/progress-row-skeleton';
import { Screen } from '@/components/ui/screen';
import { useToday } from '@/hooks/use-device';
import { usePetitions } from '@/hooks/use-petitions';

const LISTS = [
  { value: 'open', label: 'Open', emptyTitle: 'No open petitions' },
  { value: 'recent', label: 'New', emptyTitle: 'No new petitions' },
  { value: 'closed', label: 'Closed', emptyTitle: 'No closed petitions' },
  { value: 'with_response', label: 'Responded', emptyTitle: 'No responses yet' },
  { value: 'debated', label: 'Debated', emptyTitle: 'No debates yet' },
];

export default function PetitionsScreen() {
  const [state, setState] = useState(LISTS[0].value);
  const list = LISTS.find(({ value }) => value === state);
  const query = usePetitions(state);
  const today = useToday();

  return (
    <Screen title="Petitions">
      <PagedList
        query={query}
        header={
          <View className="pb-1.5">
            <PillGroup label="Petitions to show" options={LISTS} value={state} onChange={setState} />
          </View>
        }
        renderRow={(petition) => <PetitionRow petition={petition} today={today} />}
        empty={{
          icon: 'edit-3',
          title: list.emptyTitle,
          message:
            'Petitions start afresh after each general election. Try another list, or come back later.',
        }}
        skeleton={<ProgressRowSkeleton />}
      />
    </Screen>
  );
}
