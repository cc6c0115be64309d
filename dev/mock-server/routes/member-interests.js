import { addDaysToDate, formatLongDate } from '@/lib/date';
import { findMember, formatTimestamp } from '../member-format';

export const service = 'members';

/** The register's Commons entries end with their date of registration; Lords entries do not. */
function buildInterest({ id, lines, date, isCommons, childInterests = [] }) {
  const note = isCommons ? [`(Registered ${formatLongDate(date)})`] : [];
  return {
    id,
    interest: [...lines, ...note].join('\r\n'),
    createdWhen: formatTimestamp(date),
    lastAmendedWhen: null,
    deletedWhen: null,
    isCorrection: false,
    childInterests,
  };
}

function buildCommonsRegister(today) {
  const build = (id, lines, childInterests) =>
    buildInterest({ id, lines, date: addDaysToDate(today, -20 * (8 - id)), isCommons: true, childInterests });
  const payments = [
    build(2, ['Sample payment: £250', 'Hours: 3 hrs. Not a real payment.']),
    build(3, ['Sample payment: £400', 'Hours: 5 hrs. Not a real payment.']),
  ];
  return [
    {
      id: 12,
      name: '1. Employment and earnings',
      sortOrder: 0,
      interests: [build(1, ['Sample entry: writing articles', 'Payer: Sample Publishing Ltd'], payments)],
    },
    {
      id: 4,
      name: '3. Gifts, benefits and hospitality from UK sources',
      sortOrder: 3,
      interests: [
        build(4, ['Sample entry: two tickets to a concert', 'Name of donor: Sample Festival Trust']),
        build(5, ['Sample entry: dinner at a conference', 'Name of donor: Sample Trade Association']),
      ],
    },
    {
      id: 9,
      name: '8. Miscellaneous',
      sortOrder: 8,
      interests: [build(6, ['Sample entry: unpaid trustee of the Sample Community Fund'])],
    },
  ];
}

function buildLordsRegister(today) {
  const employment = { id: 1001, name: 'Category 1: Remunerated employment etc.', sortOrder: 1041 };
  const property = { id: 1006, name: 'Category 3: Land and property', sortOrder: 1046 };
  return [
    [employment, 'Sample entry: director, Sample Holdings Ltd (not a real directorship)'],
    [employment, 'Sample entry: occasional income from lectures at the Sample Institute'],
    [property, 'Sample entry: flat in Sampleton from which rental income is received'],
  ].map(([category, text], index) => ({
    ...category,
    interests: [
      buildInterest({ id: index + 1, lines: [text], date: addDaysToDate(today, -30 * (index + 1)) }),
    ],
  }));
}

function getRegister({ params, query, state }) {
  const member = findMember(state, params.id);
  const isCommons = member.house === 'commons';
  if (member.status === 'former' || isCommons !== (query.house === '1')) return { value: [] };
  return { value: isCommons ? buildCommonsRegister(state.today) : buildLordsRegister(state.today) };
}

export const routes = [
  { path: '/Members/{id}/RegisteredInterests', parameters: ['house'], respond: getRegister },
];
