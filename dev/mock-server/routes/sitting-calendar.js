import { HOUSES } from '@/constants/houses';
import { formatTimestamp } from '../member-format';

export const service = 'whatsOn';

/** `nonSittingPeriods` holds `{ house, startDate, endDate }`: a sample Christmas recess before and after `today`. */
export function createState({ today }) {
  const currentYear = Number(today.slice(0, 4));
  return {
    nonSittingPeriods: [currentYear - 1, currentYear].flatMap((year) =>
      Object.keys(HOUSES).map((house) => ({
        house,
        startDate: `${year}-12-18`,
        endDate: `${year + 1}-01-04`,
      })),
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
