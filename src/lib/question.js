import { formatShortDate } from './date';

export const getQuestionPath = (questionId) => `/question/${questionId}`;

export function getQuestionUrl({ askedOn, uin }) {
  return `https://questions-statements.parliament.uk/written-questions/detail/${askedOn}/${encodeURIComponent(uin)}`;
}

/** 'Answered 4 Sep 2026', 'Awaiting an answer, due 3 Sep 2026' */
export function describeQuestionStatus({ status, answeredOn, dueOn }) {
  switch (status) {
    case 'answered':
      return `Answered ${formatShortDate(answeredOn)}`;
    case 'holding':
      return 'Holding answer; awaiting a full answer';
    case 'withdrawn':
      return 'Withdrawn';
    default:
      return dueOn ? `Awaiting an answer, due ${formatShortDate(dueOn)}` : 'Awaiting an answer';
  }
}
