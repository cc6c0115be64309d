import { isClosureMotion } from './division';

/**
 * The kinds of Commons question that a title identifies, with what an Aye meant. The first match applies. Patterns
 * are narrow, because a wrong sentence would misreport every vote: an amendment to a new clause matches nothing.
 */
const QUESTION_RULES = [
  {
    kind: 'oppositionDayAmendment',
    pattern:
      /^government amendment to opposition day|^opposition day.*(government|prime minister.s) amendment$/i,
    ayeMeaning: 'An Aye supported the government’s alternative to a motion from an opposition party.',
  },
  {
    kind: 'oppositionDay',
    pattern: /^opposition day(?!.*amend)/i,
    ayeMeaning: 'An Aye supported a motion put forward by an opposition party.',
  },
  {
    kind: 'tenMinuteRule',
    pattern: /\b(ten|10)[ -]minute rule( motion| bill)?\)?$/i,
    ayeMeaning: 'An Aye was to let an MP introduce a bill on this subject. It does not make the bill law.',
  },
  {
    kind: 'reasonedAmendment',
    pattern: /\breasoned amendment\b/i,
    ayeMeaning: 'An Aye opposed the bill: a reasoned amendment asks the House not to let it go further.',
  },
  {
    kind: 'secondReading',
    pattern: /\bbill( \[(lords|hl)\])?[ :–-]+(second|2nd) reading$/i,
    ayeMeaning: 'An Aye supported the bill in principle, so that it could go on to be examined in detail.',
  },
  {
    kind: 'thirdReading',
    pattern: /\bbill( \[(lords|hl)\])?[ :–-]+(third|3rd) reading$/i,
    ayeMeaning: 'An Aye was to approve the bill as it stood after MPs had examined it.',
  },
  {
    kind: 'lordsAmendmentDisagreement',
    pattern: /^(?!.*\bagree\b).*motion to (insist on .* and )?disagree (with|to) (the )?lords/i,
    ayeMeaning: 'An Aye was to reject one or more changes that the Lords made to the bill.',
  },
  {
    kind: 'lordsAmendmentAgreement',
    pattern: /^(?!.*\bdisagree\b).*motion to agree (with|to) (the |all remaining )?lords amendment/i,
    ayeMeaning: 'An Aye was to accept one or more changes that the Lords made to the bill.',
  },
  {
    kind: 'lordsAmendmentReplacement',
    pattern: /: (government )?amendments? \(a\)[^:]* in lieu of lords amendment/i,
    ayeMeaning:
      'An Aye was to put different wording in place of one or more changes that the Lords made to the bill.',
  },
  {
    kind: 'newClause',
    pattern: /^(?!.*amendment\b.* to new clause).*\bnew clause \d+$/i,
    ayeMeaning: 'An Aye supported adding this new clause to the bill.',
  },
];

const CLOSURE_RULE = {
  kind: 'closure',
  ayeMeaning: 'An Aye was to end the debate and move to a decision. It was not a vote on the subject itself.',
};

/** Returns `{ kind, ayeMeaning }`, or null for an unrecognized title. A Lords title rarely names its question. */
export function classifyDivision(division) {
  if (division.house !== 'commons') return null;
  if (isClosureMotion(division)) return CLOSURE_RULE;
  return QUESTION_RULES.find(({ pattern }) => pattern.test(division.title)) ?? null;
}
