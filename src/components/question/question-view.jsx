import { View } from 'react-native';
import { MemberRow } from '@/components/member/member-row';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { useRoster } from '@/hooks/use-roster';
import { formatLongDate, formatShortDate } from '@/lib/date';
import { formatQuantity, joinDetails } from '@/lib/format';
import { CELL_SEPARATOR } from '@/lib/html-text';
import { QuestionStatus } from './question-status';

const MAX_COLUMN_COUNT = 4;

/** A paragraph, or a table row as columns when it has few enough to fit a phone. */
function TextLine({ text }) {
  const cells = text.split(CELL_SEPARATOR);
  if (cells.length === 1 || cells.length > MAX_COLUMN_COUNT) return <Text selectable>{text}</Text>;
  return (
    <View accessible className="-mt-1.5 flex-row gap-3 border-b border-border pb-2">
      {cells.map((cell, index) => (
        <Text key={index} variant="caption" isTabular className="flex-1">
          {cell.trim()}
        </Text>
      ))}
    </View>
  );
}

/** The text of a question or an answer, under its author when they are in the roster. */
function AuthoredText({ memberId, byline, text, notes }) {
  const member = useRoster().membersById.get(memberId);
  return (
    <RowGroup>
      {member && <MemberRow member={member} subtitle={byline} />}
      <View className="gap-3.5 p-4">
        {text.split('\n').map((paragraph, index) => (
          <TextLine key={index} text={paragraph} />
        ))}
        {notes.filter(Boolean).map((note) => (
          <Text key={note} variant="caption" tone="secondary">
            {note}
          </Text>
        ))}
      </View>
    </RowGroup>
  );
}

function Answer({ question }) {
  const { status, answerText, correctedOn, attachmentCount, dueOn } = question;
  if (answerText) {
    return (
      <AuthoredText
        memberId={question.answeringMemberId}
        byline={question.department}
        text={answerText}
        notes={[
          correctedOn && `This answer was corrected on ${formatLongDate(correctedOn)}.`,
          attachmentCount > 0 && `The official record has ${formatQuantity(attachmentCount, 'attachment')}.`,
        ]}
      />
    );
  }
  if (status === 'awaiting') {
    const message = dueOn
      ? `The date set for an answer is ${formatLongDate(dueOn)}.`
      : 'Check again in a few days.';
    return <StateView icon="clock" title="No answer yet" message={message} />;
  }
  return <StateView icon="file-text" title="No answer text" message="The official record may say more." />;
}

export function QuestionView({ question }) {
  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {question.heading}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinDetails(question.department, `Question ${question.uin}`)}
        </Text>
        <QuestionStatus question={question} />
      </View>
      <SectionHeading title="Written question" hint={`Asked ${formatShortDate(question.askedOn)}`} />
      <AuthoredText
        memberId={question.askingMemberId}
        byline={null}
        text={question.questionText}
        notes={[question.hasDeclaredInterest && 'The member declared a relevant interest.']}
      />
      <SectionHeading title="Answer" />
      <Answer question={question} />
    </>
  );
}
