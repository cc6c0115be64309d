import { useLocalSearchParams } from 'expo-router';
import { ProseSkeleton } from '@/components/contribution/prose-skeleton';
import { PendingScreen } from '@/components/profile/pending-screen';
import { QuestionView } from '@/components/question/question-view';
import { StaleBanner } from '@/components/ui/banner';
import { OfficialLinkButton } from '@/components/ui/official-link-button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useQuestion } from '@/hooks/use-member-records';
import { getQuestionUrl } from '@/lib/question';
import { parseRouteId } from '@/lib/routes';

const TITLE = 'Question';
const NOT_FOUND = { title: 'Question not found', message: 'Parliament has no record of this question.' };

function IdentifiedQuestion({ questionId }) {
  const query = useQuestion(questionId);
  if (query.status !== 'ready') {
    return <PendingScreen title={TITLE} query={query} notFound={NOT_FOUND} skeleton={<ProseSkeleton />} />;
  }
  return (
    <Screen title={TITLE} headerRight={<OfficialLinkButton url={getQuestionUrl(query.data)} />}>
      <ScrollBody onRefresh={query.refresh}>
        <StaleBanner notice={query.notice} asOf={query.asOf} className="mb-2.5" />
        <QuestionView question={query.data} />
      </ScrollBody>
    </Screen>
  );
}

export default function QuestionScreen() {
  const questionId = parseRouteId(useLocalSearchParams().id);
  if (questionId === null) return <PendingScreen title={TITLE} notFound={NOT_FOUND} />;
  return <IdentifiedQuestion questionId={questionId} />;
}
