import { loadSnapshotRoster } from '@/store/snapshot';
import { createSittingDateLookup, SITTING_DAYS_PER_WEEK } from './sample-sitting-days';

/**
 * bill: { id, title, longTitle, originatingHouse, isAct, isDefeated, withdrawnDate, sessionIds, sponsors, stages }
 *
 * `sponsors` holds `{ memberId, organizationName }`. `stages` holds `{ stageId, dates }` in order, and the last is
 * the current stage. Houses are in wire format.
 */

export const CURRENT_SESSION_ID = 40;

const ROYAL_ASSENT_ID = 11;
const COMMITTEE_STAGE_IDS = [3, 8];

export const STAGE_TYPES = [
  [1, '1st reading', 'Lords'],
  [2, '2nd reading', 'Lords'],
  [3, 'Committee stage', 'Lords'],
  [4, 'Report stage', 'Lords'],
  [5, '3rd reading', 'Lords'],
  [6, '1st reading', 'Commons'],
  [7, '2nd reading', 'Commons'],
  [8, 'Committee stage', 'Commons'],
  [9, 'Report stage', 'Commons'],
  [10, '3rd reading', 'Commons'],
  [11, 'Royal Assent', 'Unassigned'],
  [12, 'Consideration of Lords amendments', 'Commons'],
  [13, 'Consideration of Commons amendments and / or reasons', 'Lords'],
  [14, 'Programme motion', 'Commons'],
  [15, 'Money resolution', 'Commons'],
  [36, 'Ways and Means resolution', 'Commons'],
  [42, 'Consideration of Lords message', 'Commons'],
  [49, 'Committee of the whole House', 'Commons'],
].map(([id, name, house]) => ({ id, name, house }));

const COMMONS_STAGE_IDS = [6, 7, 14, 8, 9, 10];
const LORDS_STAGE_IDS = [1, 2, 3, 4, 5];
const STAGE_SEQUENCES = {
  Commons: [...COMMONS_STAGE_IDS, ...LORDS_STAGE_IDS, 12, ROYAL_ASSENT_ID],
  Lords: [...LORDS_STAGE_IDS, ...COMMONS_STAGE_IDS, 13, ROYAL_ASSENT_ID],
};

const SUBJECTS = [
  'Coastal Paths',
  'Public Libraries',
  'Rural Bus Services',
  'Children’s Play Areas',
  'Canal Maintenance',
  'Allotments and Community Gardens',
  'Street Lighting',
  'Museum Collections',
  'Village Halls',
  'Market Towns',
  'Lighthouses',
  'Weights and Measures',
];
const QUALIFIERS = [
  '',
  ' (Funding)',
  ' (Reporting Requirements)',
  ' (Amendment)',
  ' (England and Wales)',
  ' (Standards, Inspection and Miscellaneous Provisions)',
];

const FIRST_BILL_ID = 9_001;
const FIRST_ENDED_INDEX = SUBJECTS.length * QUALIFIERS.length - 3;
const ENDED_BILL_FIELDS = [
  () => ({ isDefeated: true }),
  (lastDate) => ({ withdrawnDate: lastDate }),
  () => ({ sessionIds: [CURRENT_SESSION_ID - 1] }),
];

/** The last stage starts at the sitting day lastOffset, and each earlier stage two sitting weeks before the next. */
function createStages(stageIds, lastOffset, getSittingDate) {
  return stageIds.map((stageId, index) => {
    const startOffset = lastOffset - 2 * SITTING_DAYS_PER_WEEK * (stageIds.length - 1 - index);
    const dayOffsets = COMMITTEE_STAGE_IDS.includes(stageId) ? [0, 2, 4] : [0];
    return { stageId, dates: dayOffsets.map((dayOffset) => getSittingDate(startOffset + dayOffset)) };
  });
}

function createBill(index, { today, getSittingDate, members }) {
  const originatingHouse = index % 4 === 3 ? 'Lords' : 'Commons';
  const sequence = STAGE_SEQUENCES[originatingHouse];
  const stageIds = sequence.slice(0, 1 + ((index * 5 + 3) % sequence.length));
  const createEndedFields = ENDED_BILL_FIELDS[index - FIRST_ENDED_INDEX];
  const weekOffset = createEndedFields ? -40 : 1 - (index % 9);
  const stages = createStages(stageIds, SITTING_DAYS_PER_WEEK * weekOffset + (index % 4), getSittingDate);
  const lastDate = stages.at(-1).dates.at(-1);
  const isAct = stageIds.at(-1) === ROYAL_ASSENT_ID && lastDate < today;

  const subject = SUBJECTS[index % SUBJECTS.length];
  const name = `Sample ${subject}${QUALIFIERS[Math.floor(index / SUBJECTS.length)]}`;
  const billSuffix = originatingHouse === 'Lords' ? 'Bill [HL]' : 'Bill';
  const houseMembers = members.filter(({ house }) => house === originatingHouse.toLowerCase());

  return {
    id: FIRST_BILL_ID + index,
    title: `${name} ${isAct ? `Act ${lastDate.slice(0, 4)}` : billSuffix}`,
    longTitle: `Sample text: a Bill to make provision about ${subject.toLowerCase()}; and for connected purposes.`,
    originatingHouse,
    isAct,
    isDefeated: false,
    withdrawnDate: null,
    sessionIds: [CURRENT_SESSION_ID],
    sponsors: [{ memberId: houseMembers[(index * 37) % houseMembers.length].id, organizationName: null }],
    stages,
    ...createEndedFields?.(lastDate),
  };
}

/** Returns bills at every stage, with sittings in each recent week. The last three are defeated, withdrawn and lapsed. */
export function createSampleBills(today) {
  const context = {
    today,
    getSittingDate: createSittingDateLookup(today),
    members: loadSnapshotRoster().members.filter(({ status }) => status === 'active'),
  };
  return Array.from({ length: SUBJECTS.length * QUALIFIERS.length }, (_, index) =>
    createBill(index, context),
  );
}
