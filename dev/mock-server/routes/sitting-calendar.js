import { HOUSES } from '@/constants/houses';
import { formatTimestamp } from '../member-format';
import { listRecentSampleRecesses } from '../sample-recesses';

export const service = 'whatsOn';

/** `nonSittingPeriods` holds `{ house, startDate, endDate }`. */
export function createState({ today }) {
  return {
    nonSittingPeriods: listRecentSampleRecesses(today).flatMap((recess) =>
      Object.keys(HOUSES).map((house) => ({ house, ...recess })),
    ),
  };
}

// Like the real service, this omits a period that began before the requested start date.
function listNonSittingPeriods({ query, state }) {
  return state.nonSittingPeriods
    .filter(
      ({ startDate }) =>
        startDate >= query['queryParameters.startDate'] && startDate <= query['queryParameters.endDate'],
    )
    .map(({ house, startDate, endDate }) => ({
      House: HOUSES[house].name,
      StartDate: formatTimestamp(startDate),
      EndDate: formatTimestamp(endDate),
      Category: 'Recess',
      CategoryCode: 'REC',
      Description: 'Sample recess',
    }));
}

export const routes = [
  {
    path: '/events/nonsitting.json',
    parameters: ['queryParameters.startDate', 'queryParameters.endDate'],
    respond: listNonSittingPeriods,
  },
];
