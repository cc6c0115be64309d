import { useLocalSearchParams } from 'expo-router';
import { ContributionView } from '@/components/contribution/contribution-view';
import { ProseSkeleton } from '@/components/contribution/prose-skeleton';
import { OfficialLinkButton } from '@/components/ui/official-link-button';
import { PendingView } from '@/components/ui/record-view';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useContribution } from '@/hooks/use-contribution';
import { getHansardUrl, parseContributionParameters } from '@/lib/contribution';

const TITLE = 'Speech';
const NOT_FOUND = {
  title: 'Speech not found',
  message: 'The link may be mistyped, or Hansard may have revised this debate.',
};

function PendingScreen({ query }) {
  return (
    <Screen title={TITLE}>
      <ScrollBody>
        <PendingView query={query} skeleton={<ProseSkeleton />} notFound={NOT_FOUND} />
      </ScrollBody>
    </Screen>
  );
}

function ReferencedContribution({ reference }) {
  const query = useContribution(reference);
  if (query.status !== 'ready') return <PendingScreen query={query} />;
  return (
    <Screen
      title={TITLE}
      headerRight={<OfficialLinkButton url={getHansardUrl(query.data)} label="Open in Hansard" />}
    >
      <ContributionView contribution={query.data} notice={query.notice} onRefresh={query.refresh} />
    </Screen>
  );
}

export default function ContributionScreen() {
  const reference = parseContributionParameters(useLocalSearchParams());
  return reference ? (
    <ReferencedContribution reference={reference} />
  ) : (
    <PendingScreen query={{ status: 'notFound' }} />
  );
}
