import { getDivisionSummary } from '@/lib/division';
import { decodeDivision } from '@/lib/division-table';
import { decodeTable } from '@/lib/table';

// The file is required on first use, and a division's votes are decoded only when that division is requested.
const loadFile = () => require('@/data/divisions.json');

const rowsByHouse = {};
const divisionsByRow = new Map();

function getRows(house) {
  rowsByHouse[house] ??= decodeTable(loadFile()[house].divisions);
  return rowsByHouse[house];
}

export function getSnapshotDivisionsDate() {
  return loadFile().asOf;
}

/** Returns the summaries of the bundled divisions of `house`, newest first. */
export function listSnapshotDivisions(house) {
  return getRows(house).map(getDivisionSummary);
}

/** Returns the bundled division record, or null. */
export function getSnapshotDivision({ house, id }) {
  const row = getRows(house).find((candidate) => candidate.id === id);
  if (!row) return null;
  if (!divisionsByRow.has(row)) divisionsByRow.set(row, decodeDivision(loadFile()[house], row));
  return divisionsByRow.get(row);
}
