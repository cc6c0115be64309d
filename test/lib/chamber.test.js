import { PARTY_IDS } from '@/constants/parties';
import { buildChamber } from '@/lib/chamber';
import { HEMICYCLE_CENTER } from '@/lib/seat-layout';
import { arrangeSeats } from '@/lib/seat-order';
import { HEXHAM, SPEAKER } from '../support/known-records';
import { buildSnapshotRoster } from '../support/snapshot-roster';

const createBlock = (party, seatCount) => Array.from({ length: seatCount }, () => ({ party }));

test('seats a vacancy, named after its constituency, when an MP is missing', () => {
  const roster = buildSnapshotRoster((members) =>
    members.filter(({ constituencyId }) => constituencyId !== HEXHAM.id),
  );

  const { seats } = buildChamber(roster, 'commons');

  expect(seats).toHaveLength(650);
  expect(seats).toContainEqual(
    expect.objectContaining({ member: null, title: HEXHAM.name, subtitle: 'Vacant' }),
  );
});

test('seats the Speaker apart at the center', () => {
  const { seats } = buildChamber(buildSnapshotRoster(), 'commons');

  expect(seats.find(({ member }) => member?.id === SPEAKER.id)).toMatchObject(HEMICYCLE_CENTER);
});

test('counts Labour and Labour (Co-op) as one party', () => {
  const roster = buildSnapshotRoster();
  const labourMps = roster.membersByHouse.commons.filter(({ partyId }) => partyId === PARTY_IDS.labour);

  const labourCounts = buildChamber(roster, 'commons').partyCounts.filter(({ name }) =>
    name.startsWith('Labour'),
  );

  expect(labourMps.some(({ isCooperative }) => isCooperative)).toBe(true);
  expect(labourCounts).toMatchObject([{ name: 'Labour', seatCount: labourMps.length }]);
});

test('orders contiguous blocks: government, unaligned groups, vacancies, then smallest to largest', () => {
  const blocks = [
    createBlock({ id: PARTY_IDS.reform, isGovernment: true }, 2),
    createBlock({ id: PARTY_IDS.bishops }, 4),
    createBlock({ id: PARTY_IDS.crossbench }, 3),
    createBlock({ id: PARTY_IDS.nonAffiliated }, 2),
    createBlock({ id: PARTY_IDS.independent }, 5),
    createBlock(null, 2),
    createBlock({ id: PARTY_IDS.conservative }, 1),
    createBlock({ id: PARTY_IDS.labour }, 9),
  ];

  const { seats } = arrangeSeats(blocks.flat().reverse());

  expect(seats.map(({ party }) => party)).toEqual(blocks.flat().map(({ party }) => party));
});
