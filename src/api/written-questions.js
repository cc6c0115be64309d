import * as v from 'valibot';
import { convertHtmlToText } from '@/lib/html-text';
import { buildOffsetPage } from './offset-page';
import {
  CountSchema,
  DateSchema,
  IdSchema,
  OptionalDateSchema,
  OptionalTextSchema,
  parseBody,
  TextSchema,
} from './schema';

const PAGE_SIZE = 20;

const FlagSchema = v.nullish(v.boolean(), false);

const SummarySchema = v.object({
  id: IdSchema,
  uin: OptionalTextSchema,
  heading: OptionalTextSchema,
  answeringBodyName: OptionalTextSchema,
  dateTabled: DateSchema,
  dateForAnswer: OptionalDateSchema,
  dateAnswered: OptionalDateSchema,
  isWithdrawn: FlagSchema,
  answerIsHolding: FlagSchema,
});

const QuestionItemSchema = v.object({
  value: v.object({
    ...SummarySchema.entries,
    uin: TextSchema,
    askingMemberId: IdSchema,
    memberHasInterest: FlagSchema,
    dateAnswerCorrected: OptionalDateSchema,
    questionText: TextSchema,
    answerText: OptionalTextSchema,
    answeringMemberId: v.nullish(IdSchema, null),
    attachmentCount: v.nullish(CountSchema, 0),
  }),
});

const QuestionSearchSchema = v.object({
  totalResults: CountSchema,
  results: v.array(v.object({ value: SummarySchema })),
});

function convertStatus({ isWithdrawn, answerIsHolding, dateAnswered }) {
  if (isWithdrawn) return 'withdrawn';
  if (answerIsHolding) return 'holding';
  return dateAnswered ? 'answered' : 'awaiting';
}

function convertSummary({ value }) {
  return {
    id: value.id,
    // The heading is assigned some time after a question is tabled.
    heading: value.heading ?? (value.uin ? `Question ${value.uin}` : 'Written question'),
    department: value.answeringBodyName,
    askedOn: value.dateTabled,
    dueOn: value.dateForAnswer,
    answeredOn: value.dateAnswered,
    status: convertStatus(value),
  };
}

/**
 * Returns `{ questions, totalCount }`. A question is `{ id, heading, department, askedOn, dueOn, answeredOn,
 * status }`, where status is 'answered', 'holding', 'awaiting' or 'withdrawn'. It has no text, because this route
 * truncates text at 255 characters.
 */
export function parseQuestionSearch(body) {
  const { results, totalResults } = parseBody(QuestionSearchSchema, body, 'Written questions');
  return { questions: results.map(convertSummary), totalCount: totalResults };
}

/** Returns the fields of a listed question plus the whole `questionText` and `answerText`, as plain text. */
export function parseQuestion(body) {
  const item = parseBody(QuestionItemSchema, body, 'Written question');
  const { value } = item;
  return {
    ...convertSummary(item),
    uin: value.uin,
    askingMemberId: value.askingMemberId,
    hasDeclaredInterest: value.memberHasInterest,
    questionText: convertHtmlToText(value.questionText),
    answeringMemberId: value.answeringMemberId,
    answerText: convertHtmlToText(value.answerText ?? '') || null,
    correctedOn: value.dateAnswerCorrected,
    attachmentCount: value.attachmentCount,
  };
}

/** Returns `{ items, nextCursor, totalCount }` of the questions that memberId asked, in every session. */
export async function fetchQuestionPage(http, { memberId, skip }, { signal } = {}) {
  const params = { askingMemberId: memberId, sessionStatus: 'Any', skip, take: PAGE_SIZE };
  const body = await http.getJson('questions', '/writtenquestions/questions', { params, signal });
  const { questions, totalCount } = parseQuestionSearch(body);
  return buildOffsetPage(questions, { skip, totalCount });
}

export async function fetchQuestion(http, questionId, { signal } = {}) {
  const options = { params: { sessionStatus: 'Any' }, signal };
  return parseQuestion(await http.getJson('questions', `/writtenquestions/questions/${questionId}`, options));
}
