/**
 * The main stages of a bill in their order, with the Bills API stage ids of both Houses. Every other id is
 * procedural: a programme motion, a money resolution, a carry-over motion and so on.
 */

/** The stages that a bill goes through in each House. */
export const HOUSE_STAGES = [
  {
    key: 'firstReading',
    name: 'First reading',
    stageIds: [1, 6],
    explanation: 'The bill is formally introduced, without a debate.',
  },
  {
    key: 'secondReading',
    name: 'Second reading',
    stageIds: [2, 7],
    explanation: 'The House debates the main principles of the bill.',
  },
  {
    key: 'committee',
    name: 'Committee',
    stageIds: [3, 8, 43, 46, 48, 49],
    explanation: 'Members examine the bill in detail and can change it.',
  },
  {
    key: 'report',
    name: 'Report',
    stageIds: [4, 9],
    explanation: 'The whole House can consider further changes.',
  },
  {
    key: 'thirdReading',
    name: 'Third reading',
    stageIds: [5, 10],
    explanation: 'The House decides whether to pass the bill as it now stands.',
  },
];

/** The stages that follow both Houses. */
export const FINAL_STAGES = [
  {
    key: 'amendments',
    name: 'Amendments',
    stageIds: [12, 13, 42],
    explanation: 'Each House considers the other’s changes until they agree on the wording.',
  },
  {
    key: 'royalAssent',
    name: 'Royal Assent',
    stageIds: [11],
    explanation: 'The bill becomes an Act once the monarch formally agrees to it.',
  },
];

export const MAIN_STAGES = [...HOUSE_STAGES, ...FINAL_STAGES];

/** The choices of the bill list. Each selects bills by their status and, optionally, their current stage. */
export const BILL_FILTERS = [
  { value: 'all', label: 'All stages', status: 'live' },
  ...MAIN_STAGES.map(({ key, name, stageIds }) => ({ value: key, label: name, status: 'live', stageIds })),
  { value: 'acts', label: 'Now law', status: 'act', stageIds: FINAL_STAGES[1].stageIds },
];
