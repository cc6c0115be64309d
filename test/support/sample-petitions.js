import { addDaysToDate } from '@/lib/date';
import { TEST_TODAY } from './test-time';

/** Returns an open petition for the mock server's `state.petitions`. */
export function buildPetition(fields) {
  return {
    id: 1,
    title: 'Sample petition',
    background: 'Sample background.',
    details: 'Sample details.',
    state: 'open',
    signatureCount: 8_000,
    openedDate: addDaysToDate(TEST_TODAY, -100),
    closingDate: addDaysToDate(TEST_TODAY, 82),
    rejectionReason: null,
    response: null,
    scheduledDebateDate: null,
    debate: null,
    ...fields,
  };
}
