import { getSpeaker } from '@/lib/attribution';

const PARTIES = [
  { id: 4, name: 'Conservative', abbreviation: 'Con' },
  { id: 6, name: 'Crossbench', abbreviation: 'XB' },
  { id: 15, name: 'Labour', abbreviation: 'Lab' },
  { id: 49, name: 'Non-affiliated', abbreviation: null },
  { id: 1036, name: 'Reform UK', abbreviation: 'RUK' },
];
const MEMBER = { id: 1, name: 'Sample Member', party: PARTIES[4] };
const ROSTER = { parties: PARTIES, membersById: new Map([[MEMBER.id, MEMBER]]) };

const findSpeaker = (fields) =>
  getSpeaker({ memberId: MEMBER.id, speakerName: MEMBER.name, attribution: null, ...fields }, ROSTER);

test.each([
  ['Sample Member (Sample Town) (Con)', 'Conservative'],
  ['Sample Member (Sample Town) (Lab/Co-op)', 'Labour (Co-op)'],
  ['Lord Sample (Lab Co-op)', 'Labour (Co-op)'],
  ['Lord Sample (CB)', 'Crossbench'],
  ['Lord Sample (Non-Afl)', 'Non-affiliated'],
  ['The Minister of State (Lord Sample) (Lab)', 'Labour'],
])('takes the party from attribution=%s, not from the roster', (attribution, expected) => {
  expect(findSpeaker({ attribution }).partyLabel).toBe(expected);
});

test.each(['Sample Member', 'The Minister for Samples (Sample Member)', 'Sample Member (UKIP)', null])(
  'labels the roster’s party as current for attribution=%s',
  (attribution) => {
    expect(findSpeaker({ attribution })).toMatchObject({ party: null, partyLabel: 'Currently Reform UK' });
  },
);

test('gives no party for a former member whose attribution has none', () => {
  expect(findSpeaker({ memberId: 2, attribution: 'Former Member' }).partyLabel).toBeNull();
});

test('uses the roster’s name when speakerName is a whole attribution', () => {
  expect(findSpeaker({ speakerName: 'Sample Member (Sample Town) (Con)' }).name).toBe(MEMBER.name);
});
