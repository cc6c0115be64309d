/**
 * The main stages of a bill in their order, with the Bills API stage ids of both Houses. Every other id is
 * procedural: a programme motion, a money resolution, a carry-over motion and so on.
 */
export const MAIN_STAGES = [
  { key: 'firstReading', name: 'First reading', stageIds: [1, 6] },
  { key: 'secondReading', name: 'Second reading', stageIds: [2, 7] },
  { key: 'committee', name: 'Committee', stageIds: [3, 8, 43, 46, 48, 49] },
  { key: 'report', name: 'Report', stageIds: [4, 9] },
  { key: 'thirdReading', name: 'Third reading', stageIds: [5, 10] },
  { key: 'amendments', name: 'Amendments', stageIds: [12, 13, 42] },
  { key: 'royalAssent', name: 'Royal Assent', stageIds: [11] },
];
