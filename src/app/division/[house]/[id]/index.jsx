import { DivisionDetails } from '@/components/division/division-details';
import {
  DIVISION_NOT_FOUND,
  DivisionNotFoundScreen,
  DivisionSkeleton,
} from '@/components/division/division-states';
import { OfficialLinkButton } from '@/components/ui/official-link-button';
import { RecordView } from '@/components/ui/record-view';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useDivision, useDivisionReference } from '@/hooks/use-division';
import { getDivisionUrl } from '@/lib/division';
import { getDivisionPath } from '@/lib/routes';

function DivisionScreen({ reference }) {
  const record = useDivision(reference);
  return (
    <Screen title="Division" headerRight={<OfficialLinkButton url={getDivisionUrl(reference)} />}>
      <ScrollBody onRefresh={record.refresh}>
        <RecordView query={record} skeleton={<DivisionSkeleton />} notFound={DIVISION_NOT_FOUND}>
          {(division) => <DivisionDetails division={division} asOf={record.asOf} />}
        </RecordView>
      </ScrollBody>
    </Screen>
  );
}

export default function DivisionRoute() {
  const reference = useDivisionReference();
  if (!reference) return <DivisionNotFoundScreen />;
  // A link to another division can reuse this route, and its replay must start from the beginning.
  return <DivisionScreen key={getDivisionPath(reference)} reference={reference} />;
}
