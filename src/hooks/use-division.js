import { useLocalSearchParams } from 'expo-router';
import { HOUSES } from '@/constants/houses';
import { parseRouteId } from '@/lib/routes';
import { fetchDivision, getDivisionKey, isSavedCopyCurrent } from '@/services/division-loader';
import { fetchRecentDivisionPage, getRecentDivisionsKey } from '@/services/division-sync';
import {
  getSnapshotDivision,
  getSnapshotDivisionsDate,
  listSnapshotDivisions,
} from '@/store/snapshot-divisions';
import { usePagedRecords } from './use-paged-records';
import { useRecord, useSavedRecord } from './use-record';
import { useRuntime } from './use-runtime';

const toBundledCopy = (value) => ({ value, asOf: getSnapshotDivisionsDate() });

/** Returns `{ house, id }` from the route, or null when either parameter is invalid. */
export function useDivisionReference() {
  const params = useLocalSearchParams();
  const id = parseRouteId(params.id);
  return id !== null && Object.keys(HOUSES).includes(params.house) ? { house: params.house, id } : null;
}

/** Returns the result of useRecord for the division `{ house, id }`. It requests only a copy that may be outdated. */
export function useDivision({ house, id }) {
  const { clock } = useRuntime();
  const key = getDivisionKey({ house, id });
  const { record, isLoading } = useSavedRecord(key);
  const bundledDivision = record ? null : getSnapshotDivision({ house, id });
  return useRecord({
    key,
    fetchRecord: (runtime, options) => fetchDivision(runtime, { house, id }, options),
    bundled: bundledDivision && toBundledCopy(bundledDivision),
    isEnabled: !isLoading && !(record && isSavedCopyCurrent(record, clock)),
  });
}

/** Returns the saved or bundled copy of the division `{ house, id }`, or null. It sends no request. */
export function useLocalDivision({ house, id }, { isEnabled = true } = {}) {
  const { record, isLoading } = useSavedRecord(getDivisionKey({ house, id }), { isEnabled });
  if (!isEnabled || isLoading) return null;
  return record?.value ?? getSnapshotDivision({ house, id });
}

/** Returns the result of usePagedRecords for the summaries of `house`. A search is neither saved nor bundled. */
export function useRecentDivisions({ house, searchTerm }) {
  const bundledSummaries = searchTerm ? [] : listSnapshotDivisions(house);
  return usePagedRecords({
    key: searchTerm ? `${getRecentDivisionsKey(house)}/search/${searchTerm}` : getRecentDivisionsKey(house),
    fetchPage: (runtime, { cursor, signal }) =>
      fetchRecentDivisionPage(runtime, { house, searchTerm, cursor, signal }),
    bundled: bundledSummaries.length > 0 ? toBundledCopy(bundledSummaries) : null,
    isStored: !searchTerm,
  });
}
