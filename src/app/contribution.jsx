import { useLocalSearchParams } from 'expo-router';
import { ContributionView } from '@/components/contribution/contribution-view';
import { ProseSkeleton } from '@/components/contribution/prose-skeleton';
import { PendingScreen } from '@/components/profile/pending-screen';
import { OfficialLinkButton } from '@/components/ui/official-link-button';
import { Screen } from '@/components/ui/screen';
import { useContribution } from '@/hooks/use-contribution';
import { getHansardUrl, parseContributionParameters } from '@/lib/contribution';

const TITLE = 'Speech';
const NOT_FOUND = {
  title: 'Speech not found',
  message: 'The link may be mistyped, or Hansard may have revised this debate.',
};

function ReferencedContribution({ reference }) {
  const query = useContribution(reference);
  if (query.status !== 'ready') {
    return <PendingScreen title={TITLE} query={query} notFound={NOT_FOUND} skeleton={<ProseSkeleton />} />;
  }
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
  if (reference === null) return <PendingScreen title={TITLE} notFound={NOT_FOUND} />;
  return <ReferencedContribution reference={reference} />;
}
