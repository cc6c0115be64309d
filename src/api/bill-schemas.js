import * as v from 'valibot';
import { CountSchema, createLabelSchema, IdSchema, OptionalDateSchema, OptionalTextSchema } from './schema';

/** Schemas of the Bills API. The output of each is our record. */

const HOUSE_KEYS = { Commons: 'commons', Lords: 'lords' };
const ORDINAL_WORDS = { '1st': 'First', '2nd': 'Second', '3rd': 'Third' };

const compareSortOrder = (first, second) => first.sortOrder - second.sortOrder;

/** 'Unassigned' and 'All' become null. */
const HouseSchema = v.pipe(
  v.string(),
  v.transform((house) => HOUSE_KEYS[house] ?? null),
);

const StageNameSchema = v.pipe(
  createLabelSchema('Unnamed stage'),
  v.transform((name) => name.replace(/^(1st|2nd|3rd)/, (ordinal) => ORDINAL_WORDS[ordinal])),
);

export const StageTypeSchema = v.object({ id: IdSchema, name: StageNameSchema, house: HouseSchema });

export const SittingSchema = v.object({ billId: IdSchema, stageId: IdSchema, date: OptionalDateSchema });

export const StageSchema = v.pipe(
  v.object({
    id: IdSchema,
    stageId: IdSchema,
    description: StageNameSchema,
    house: HouseSchema,
    sortOrder: v.number(),
    stageSittings: v.nullish(v.array(SittingSchema), []),
  }),
  v.transform(({ description, stageSittings, ...fields }) => ({
    ...fields,
    name: description,
    dates: [...new Set(stageSittings.map(({ date }) => date))].filter(Boolean).sort(),
  })),
);

const BILL_ENTRIES = {
  billId: IdSchema,
  shortTitle: createLabelSchema('Untitled bill'),
  originatingHouse: HouseSchema,
  currentHouse: HouseSchema,
  isAct: v.boolean(),
  isDefeated: v.boolean(),
  billWithdrawn: OptionalDateSchema,
  introducedSessionId: IdSchema,
  includedSessionIds: v.nullish(v.array(IdSchema), []),
  currentStage: v.nullish(StageSchema, null),
};

function convertBill(bill) {
  return {
    id: bill.billId,
    title: bill.shortTitle,
    originatingHouse: bill.originatingHouse,
    currentHouse: bill.currentHouse,
    isAct: bill.isAct,
    isDefeated: bill.isDefeated,
    withdrawnDate: bill.billWithdrawn,
    sessionIds: [...new Set([bill.introducedSessionId, ...bill.includedSessionIds])],
    currentStage: bill.currentStage,
  };
}

export const BillSummarySchema = v.pipe(v.object(BILL_ENTRIES), v.transform(convertBill));

const SponsorSchema = v.object({
  member: v.nullish(v.object({ memberId: IdSchema, name: createLabelSchema('Name not listed') })),
  organisation: v.nullish(v.object({ name: OptionalTextSchema })),
  sortOrder: v.number(),
});

function convertSponsor({ member, organisation }) {
  return {
    memberId: member?.memberId ?? null,
    name: member?.name ?? null,
    organizationName: organisation?.name ?? null,
  };
}

export const BillDetailSchema = v.pipe(
  v.object({
    ...BILL_ENTRIES,
    // Without its sessions, a bill that was carried over would be shown as lapsed.
    includedSessionIds: v.pipe(v.array(IdSchema), v.nonEmpty()),
    longTitle: OptionalTextSchema,
    sponsors: v.nullish(v.array(SponsorSchema), []),
  }),
  v.transform((bill) => ({
    ...convertBill(bill),
    longTitle: bill.longTitle,
    sponsors: bill.sponsors
      .sort(compareSortOrder)
      .map(convertSponsor)
      .filter(({ name, organizationName }) => name || organizationName),
  })),
);

export function createPageSchema(itemSchema) {
  return v.object({ items: v.array(itemSchema), totalResults: CountSchema });
}

/** The service lists a bill's stages in no guaranteed order. */
export function sortStages(stages) {
  return [...stages].sort(compareSortOrder);
}
