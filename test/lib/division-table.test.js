import { PARTY_IDS } from '@/constants/parties';
import { decodeDivision, encodeDivisions } from '@/lib/division-table';
import { listVoters } from '@/lib/division-voters';
import { decodeTable } from '@/lib/table';
import { buildDivision, ROSTER } from '../support/division-fixtures';
import { BATH_MP, HEXHAM_MP } from '../support/known-records';
import { splitVoters } from '../support/mock-divisions';

function decodeCommons(divisions) {
  const { commons } = JSON.parse(JSON.stringify(encodeDivisions({ asOf: '2027-01-11', divisions })));
  return decodeTable(commons.divisions).map((row) => decodeDivision(commons, row));
}

test('preserves each vote, proxy and party on the day across divisions', () => {
  const divisions = [
    buildDivision({
      id: 2,
      ayeIds: [HEXHAM_MP.id, 99_999],
      noIds: [HEXHAM_MP.id],
      ayeTellerIds: [BATH_MP.id],
    }),
    buildDivision({
      id: 1,
      noIds: [HEXHAM_MP.id],
      noTellerIds: [BATH_MP.id],
      partyIds: { [HEXHAM_MP.id]: PARTY_IDS.green },
      proxyNames: { [HEXHAM_MP.id]: 'Sample Proxy' },
    }),
  ];

  const listAllVoters = (records) => records.map((division) => listVoters(division, ROSTER));
  expect(listAllVoters(decodeCommons(divisions))).toEqual(listAllVoters(divisions));
});

test('distinguishes the Houses where ids overlap', () => {
  const divisions = [buildDivision({ id: 1, house: 'lords' }), buildDivision({ id: 1 })];

  expect(decodeCommons(divisions).map(({ house }) => house)).toEqual(['commons']);
});

test('encodes 100 full divisions in at most 350 kB', () => {
  const division = buildDivision(splitVoters({ ayeCount: 320, noCount: 300 }));
  const divisions = Array.from({ length: 100 }, (_, id) => ({ ...division, id }));

  expect(Buffer.byteLength(JSON.stringify(encodeDivisions({ asOf: '2027-01-11', divisions })))).toBeLessThan(
    350_000,
  );
});
