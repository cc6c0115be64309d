import { buildAlerts } from '@/lib/alert-text';

const MEMBER = { id: 1, name: 'Sample Member' };

function createVote(fields) {
  return {
    id: 10,
    house: 'commons',
    number: 4,
    date: '2027-03-02',
    title: 'Sample motion',
    vote: 'aye',
    ...fields,
  };
}

function createSpeech(id) {
  return { id, debateId: 'D', debateTitle: 'Sample debate', date: '2027-03-02', section: 'Westminster Hall' };
}

const buildVoteAlert = (fields) => buildAlerts(MEMBER, { votes: [createVote(fields)], speeches: [] })[0];

test.each([
  ['aye', 'Sample Member voted Aye'],
  ['no', 'Sample Member voted No'],
  ['both', 'Sample Member voted in both lobbies'],
  ['teller_aye', 'Sample Member was a teller for the Ayes'],
  ['teller_no', 'Sample Member was a teller for the Noes'],
])('titles vote=%s', (vote, expectedTitle) => {
  expect(buildVoteAlert({ vote }).title).toBe(expectedTitle);
});

test('gives the title, date and identifier of a division', () => {
  expect(buildVoteAlert().body).toBe('Sample motion\n2 Mar 2027 · Division 4 · ID 10');
});

test('explains that an Aye to a reasoned amendment opposes the bill', () => {
  const { body } = buildVoteAlert({ title: 'Sample Bill: Reasoned Amendment to Second Reading' });

  expect(body).toContain('An Aye opposed the bill');
});

test('gives the debate, date and venue of a speech', () => {
  const [alert] = buildAlerts(MEMBER, { votes: [], speeches: [createSpeech('A')] });

  expect(alert.body).toBe('Sample debate\n2 Mar 2027 · Westminster Hall');
});

test('returns one alert for each of three items, oldest first', () => {
  const votes = [3, 2, 1].map((id) => createVote({ id }));

  expect(buildAlerts(MEMBER, { votes, speeches: [] }).map(({ path }) => path)).toEqual([
    '/division/commons/1',
    '/division/commons/2',
    '/division/commons/3',
  ]);
});

test('returns one summary that opens the profile for four items', () => {
  const alerts = buildAlerts(MEMBER, { votes: [createVote()], speeches: ['A', 'B', 'C'].map(createSpeech) });

  expect(alerts).toMatchObject([
    { title: 'Sample Member', body: '1 new vote and 3 new speeches on the record', path: '/member/1' },
  ]);
});
