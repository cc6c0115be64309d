import { HOUSES } from '@/constants/houses';
import { getResultLabel, getTitleNote } from './division';
import { formatQuantity, joinDetails } from './format';
import { getBillPath, getDivisionPath, getPetitionPath } from './routes';

/**
 * item: { kind, refId, headline, body }
 *
 * `kind` is 'division', 'bill' or 'petition'. `refId` is the record's id as a string; a division's is 'house/id'.
 */

export const getDivisionRefId = ({ house, id }) => `${house}/${id}`;

/** 'Aye 300, No 250', marked when the figures are counts of names. */
export function formatDivisionCounts({ house, ayeCount, noCount, isProvisional }) {
  const { ayeLabel, noLabel } = HOUSES[house];
  return `${ayeLabel} ${ayeCount}, ${noLabel} ${noCount}${isProvisional ? ' (provisional)' : ''}`;
}

export function buildDivisionItem(division) {
  return {
    kind: 'division',
    refId: getDivisionRefId(division),
    headline: division.title,
    body: joinDetails(
      getTitleNote(division),
      getResultLabel(division),
      formatDivisionCounts(division),
      `${HOUSES[division.house].name} ID ${division.id}`,
    ),
  };
}

export function buildBillItem({ billId, title, stageName, house, dateLabel }) {
  return {
    kind: 'bill',
    refId: String(billId),
    headline: title,
    body: joinDetails(stageName, HOUSES[house]?.name, dateLabel),
  };
}

/** `eventText` is what happened to `petition`, such as 'Debated 7 Sep 2026'. */
export function buildPetitionItem(petition, eventText) {
  return {
    kind: 'petition',
    refId: String(petition.id),
    headline: petition.title,
    body: joinDetails(eventText, formatQuantity(petition.signatureCount, 'signature')),
  };
}

export function getDigestItemPath({ kind, refId }) {
  if (kind === 'bill') return getBillPath(refId);
  if (kind === 'petition') return getPetitionPath(refId);
  const [house, id] = refId.split('/');
  return getDivisionPath({ house, id });
}
