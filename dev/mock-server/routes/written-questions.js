import { PARTY_IDS } from '@/constants/parties';
import { addDaysToDate } from '@/lib/date';
import { HttpError } from '../http-error';
import { findMember, formatTimestamp } from '../member-format';
import { selectPage } from '../paging';
import { listSampleSittingDates, SAMPLE_TOPICS } from '../sample-speeches';

// A question's id is its member's id times this value, plus its index.
const IDS_PER_MEMBER = 1_000;
const ANSWER_DELAY_DAYS = 9;
const LIST_TEXT_LENGTH = 255;
const NON_ASKING_PARTY_IDS = [PARTY_IDS.speaker, PARTY_IDS.lordSpeaker, PARTY_IDS.sinnFein];
const DEPARTMENTS = ['Transport', 'the Environment', 'Health', 'Housing', 'Education', 'Energy', 'Business'];

const ANSWER_HTML =
  '<p>Sample answer, which no minister gave. A real answer would set out the department’s position, say what it ' +
  'has spent on research &amp; development, and point to its published guidance. It often runs well past the ' +
  'length that a list of questions returns.</p><p>It may include a table of figures:</p>' +
  '<table><tr><th>Sample year</th><th>Sample total</th></tr><tr><td>Year 1</td><td>120</td></tr>' +
  '<tr><td>Year 2</td><td>135</td></tr></table><p>This is the last paragraph of the sample answer.</p>';

export const service = 'questions';

function buildQuestion(state, member, dateTabled, index) {
  const topicIndex = (member.id + index) % SAMPLE_TOPICS.length;
  const dateForAnswer = addDaysToDate(dateTabled, ANSWER_DELAY_DAYS);
  const isAnswered = dateForAnswer < state.today;
  return {
    id: member.id * IDS_PER_MEMBER + index,
    askingMemberId: member.id,
    memberHasInterest: false,
    dateTabled: formatTimestamp(dateTabled),
    dateForAnswer: formatTimestamp(dateForAnswer),
    uin: `${member.house === 'lords' ? 'HL' : ''}${90_000 - index}`,
    questionText:
      'Sample question, which no member asked. A real one would ask the Secretary of State what assessment the ' +
      `department has made of the subject of ${SAMPLE_TOPICS[topicIndex]}, what discussions it has had with ` +
      'local authorities about it, and whether it will publish the figures for each of the last five years.',
    answeringBodyName: `Sample Department for ${DEPARTMENTS[topicIndex % DEPARTMENTS.length]}`,
    isWithdrawn: false,
    answerIsHolding: false,
    answeringMemberId: null,
    dateAnswered: isAnswered ? formatTimestamp(dateForAnswer) : null,
    answerText: isAnswered ? ANSWER_HTML : null,
    attachmentCount: 0,
    heading: `Sample: ${SAMPLE_TOPICS[topicIndex]}`,
  };
}

function listQuestions(state, memberId) {
  const member = findMember(state, memberId);
  if (NON_ASKING_PARTY_IDS.includes(member.partyId) || member.isDeputySpeaker) return [];
  return listSampleSittingDates(state.today)
    .filter(
      (date, index) => index % 3 === 0 && date > member.startDate && date < (member.endDate ?? state.today),
    )
    .map((date, index) => buildQuestion(state, member, date, index));
}

function searchQuestions({ query, state }) {
  const questions = listQuestions(state, query.askingMemberId);
  const results = selectPage(questions, { ...query, defaultTake: 20 }).map((question) => ({
    value: {
      ...question,
      questionText: question.questionText.slice(0, LIST_TEXT_LENGTH),
      answerText: question.answerText?.slice(0, LIST_TEXT_LENGTH) ?? null,
    },
  }));
  return { totalResults: questions.length, results };
}

function getQuestion({ params, state }) {
  const question = listQuestions(state, Math.floor(params.id / IDS_PER_MEMBER))[params.id % IDS_PER_MEMBER];
  if (!question) throw new HttpError(404);
  return { value: question };
}

export const routes = [
  {
    path: '/writtenquestions/questions',
    parameters: ['askingMemberId', 'sessionStatus', 'skip', 'take'],
    respond: searchQuestions,
  },
  { path: '/writtenquestions/questions/{id}', parameters: ['sessionStatus'], respond: getQuestion },
];
