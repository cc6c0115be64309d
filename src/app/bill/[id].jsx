import { useLocalSearchParams } from 'expo-router';
import { BillHero } from '@/components/bill/bill-hero';
import { BillSponsors } from '@/components/bill/bill-sponsors';
import { BillTimeline } from '@/components/bill/bill-timeline';
import { HeroSkeleton } from '@/components/ui/hero-skeleton';
import { OfficialLinkButton } from '@/components/ui/official-link-button';
import { Panel } from '@/components/ui/panel';
import { PendingView, RecordView } from '@/components/ui/record-view';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useBill } from '@/hooks/use-bills';
import { getBillUrl } from '@/lib/bill';
import { parseRouteId } from '@/lib/routes';

const NOT_FOUND = {
  title: 'Bill not found',
  message: 'Parliament has no record of this bill. The link may be mistyped or out of date.',
};

function BillDetail({ bill, asOf }) {
  return (
    <>
      <BillHero bill={bill} asOf={asOf} />
      {bill.longTitle && (
        <>
          <SectionHeading title="Long title" />
          <Panel className="p-4">
            <Text selectable>{bill.longTitle}</Text>
          </Panel>
        </>
      )}
      <BillSponsors sponsors={bill.sponsors} />
      <BillTimeline bill={bill} asOf={asOf} />
    </>
  );
}

function BillBody({ billId }) {
  const query = useBill(billId);
  return (
    <ScrollBody onRefresh={query.refresh}>
      <RecordView query={query} skeleton={<HeroSkeleton />} notFound={NOT_FOUND}>
        {(bill) => <BillDetail bill={bill} asOf={query.asOf} />}
      </RecordView>
    </ScrollBody>
  );
}

export default function BillScreen() {
  const billId = parseRouteId(useLocalSearchParams().id);
  return (
    <Screen title="Bill" headerRight={billId && <OfficialLinkButton url={getBillUrl(billId)} />}>
      {billId ? (
        <BillBody billId={billId} />
      ) : (
        <ScrollBody>
          <PendingView query={{ status: 'notFound' }} notFound={NOT_FOUND} />
        </ScrollBody>
      )}
    </Screen>
  );
}
