import { computeDivisionResult } from '@/lib/division';
import { buildWeeklyDigest } from '@/lib/weekly-digest';

/** Inputs of buildWeeklyDigest for the week of 7 September 2026. */

export function createSummary(fields) {
  const summary = {
    id: 1,
    house: 'commons',
    number: 1,
    date: '2026-09-08',
    title: 'Sample Motion',
    ayeCount: 300,
    noCount: 100,
    isProvisional: false,
    ...fields,
  };
  return { ...summary, result: computeDivisionResult(summary) };
}

export function createSitting(fields) {
  return {
    billId: 1,
    title: 'Sample Bill',
    isAct: false,
    stageId: 7,
    stageName: 'Second reading',
    house: 'commons',
    date: '2026-09-08',
    ...fields,
  };
}

export function createPetition(fields) {
  return {
    id: 1,
    title: 'Sample petition',
    signatureCount: 12_000,
    responseDate: null,
    debateDate: null,
    ...fields,
  };
}

export function createDigest(inputs) {
  return buildWeeklyDigest({
    weekStart: '2026-09-07',
    source: 'fetched',
    asOf: '2026-09-14',
    generatedAtMs: 0,
    divisions: [],
    billSittings: [],
    petitions: [],
    ...inputs,
  });
}
