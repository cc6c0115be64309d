import { getDivisionKey } from '@/services/division-loader';
import { getSnapshotDivision } from '@/store/snapshot-divisions';
import { useSavedRecord } from './use-record';

/** Returns the saved or bundled copy of the division `{ house, id }`, or null. It sends no request. */
export function useLocalDivision({ house, id }, { isEnabled = true } = {}) {
  const { record, isLoading } = useSavedRecord(getDivisionKey({ house, id }), { isEnabled });
  if (!isEnabled || isLoading) return null;
  return record?.value ?? getSnapshotDivision({ house, id });
}
