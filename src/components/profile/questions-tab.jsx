import { useRouter } from 'expo-router';
import { QuestionStatus } from '@/components/question/question-status';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useQuestions } from '@/hooks/use-member-records';
import { formatShortDate } from '@/lib/date';
import { formatQuantity } from '@/lib/format';
import { getQuestionPath } from '@/lib/question';

const EMPTY = {
  icon: 'help-circle',
  title: 'No written questions',
  message: 'Parliament’s database has none from this member. Ministers and Speakers don’t usually ask them.',
};

function QuestionRow({ question }) {
  const router = useRouter();
  return (
    <ListRow
      title={question.heading}
      subtitle={question.department}
      onPress={() => router.navigate(getQuestionPath(question.id))}
    >
      <Text variant="caption" tone="secondary">{`Asked ${formatShortDate(question.askedOn)}`}</Text>
      <QuestionStatus question={question} />
    </ListRow>
  );
}

/** Returns the PagedList props of the Questions tab. */
export function useQuestionsTab(member, { isEnabled }) {
  const query = useQuestions(member, { isEnabled });
  return {
    query,
    renderRow: (question) => <QuestionRow question={question} />,
    getSectionTitle: () =>
      query.totalCount ? formatQuantity(query.totalCount, 'written question') : 'Written questions',
    empty: EMPTY,
  };
}
