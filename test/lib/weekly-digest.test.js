import { hasActivity, listDigestItems } from '@/lib/weekly-digest';
import { createDigest, createPetition, createSitting, createSummary } from '../support/digest-fixtures';

const ROYAL_ASSENT = { stageId: 11, stageName: 'Royal Assent', house: null };

const listBodies = (inputs, kind) => listDigestItems(createDigest(inputs), kind).map(({ body }) => body);
const listHeadlines = (inputs) => createDigest(inputs).headlines.map(({ headline }) => headline);

describe('divisions', () => {
  test('includes Monday and Sunday and neither adjacent day', () => {
    const dates = ['2026-09-06', '2026-09-07', '2026-09-13', '2026-09-14'];

    const { divisions } = createDigest({ divisions: dates.map((date, id) => createSummary({ id, date })) });

    expect(divisions.map(({ date }) => date)).toEqual(['2026-09-13', '2026-09-07']);
  });

  test('distinguishes a Commons and a Lords division with the same id', () => {
    const divisions = [
      createSummary({ title: 'A' }),
      createSummary({ title: 'B', house: 'lords', noCount: 50 }),
    ];

    expect(createDigest({ divisions }).items.map(({ refId }) => refId)).toEqual(['commons/1', 'lords/1']);
  });

  test('stores no member lists', () => {
    const digest = createDigest({ divisions: [createSummary({ voterGroups: [] })] });

    expect(digest.divisions[0]).not.toHaveProperty('voterGroups');
  });

  test('marks a provisional count', () => {
    expect(listBodies({ divisions: [createSummary({ isProvisional: true })] }, 'division')).toEqual([
      'Aye wins · Aye 300, No 100 (provisional) · Commons ID 1',
    ]);
  });
});

describe('bills', () => {
  test.each([
    ['a procedural stage', { stageId: 14 }],
    ['a sitting on the day of the digest', { date: '2026-09-09' }],
    ['a future sitting', { date: '2026-09-10' }],
    ['Royal Assent for a bill that is not yet an Act', ROYAL_ASSENT],
  ])('%s is not progress', (_description, fields) => {
    expect(listBodies({ asOf: '2026-09-09', billSittings: [createSitting(fields)] }, 'bill')).toEqual([]);
  });

  test('a bill with two stages on one day appears once, at the later stage', () => {
    const billSittings = [
      createSitting({ stageId: 10, stageName: 'Third reading' }),
      createSitting({ stageId: 9, stageName: 'Report stage' }),
    ];

    expect(listBodies({ billSittings }, 'bill')).toEqual(['Third reading · Commons · 8 Sep 2026']);
  });
});

describe('petitions', () => {
  test('lists those answered or debated in the week, most signed first', () => {
    const petitions = [
      createPetition({ id: 1, responseDate: '2026-09-09' }),
      createPetition({
        id: 2,
        responseDate: '2026-06-01',
        debateDate: '2026-09-07',
        signatureCount: 150_000,
      }),
      createPetition({ id: 3, responseDate: '2026-09-04' }),
    ];

    expect(listBodies({ petitions }, 'petition')).toEqual([
      'Debated 7 Sep 2026 · 150,000 signatures',
      'Government responded 9 Sep 2026 · 12,000 signatures',
    ]);
  });

  test('a petition in both source lists appears once', () => {
    const petition = createPetition({ debateDate: '2026-09-07' });

    expect(listBodies({ petitions: [petition, petition] }, 'petition')).toHaveLength(1);
  });

  test('a response alone is not activity', () => {
    expect(hasActivity(createDigest({ petitions: [createPetition({ responseDate: '2026-09-09' })] }))).toBe(
      false,
    );
  });
});

describe('headlines', () => {
  const threeDivisions = [100, 288, 200].map((noCount, id) => createSummary({ id, noCount }));

  test.each([
    ['Rail Bill: Second Reading', 100, ['MPs backed the Rail Bill at second reading']],
    ['Rail Bill [Lords] Third Reading', 310, ['MPs rejected the Rail Bill at third reading']],
    ['Rail Bill: Second Reading', 300, []],
    ['Rail Bill: Reasoned Amendment to Second Reading', 310, []],
  ])('"%s" with 300 Ayes and %i Noes gives %j', (title, noCount, expected) => {
    expect(listHeadlines({ divisions: [createSummary({ title, noCount })] })).toEqual(expected);
  });

  test('names the whole bill when its title contains the word Bill twice', () => {
    const divisions = [createSummary({ title: 'British Bill of Rights Bill: Second Reading' })];

    expect(listHeadlines({ divisions })).toEqual([
      'MPs backed the British Bill of Rights Bill at second reading',
    ]);
  });

  test('reports an Act as law', () => {
    const billSittings = [createSitting({ ...ROYAL_ASSENT, isAct: true, title: 'Rail Act 2026' })];

    expect(listHeadlines({ billSittings })).toEqual(['Rail Act 2026 became law']);
  });

  test('names the closest vote of a complete week', () => {
    expect(listHeadlines({ divisions: threeDivisions })).toEqual(['Closest Commons vote: a margin of 12']);
  });

  test('names no closest vote when the Commons divisions are partial', () => {
    expect(listHeadlines({ divisions: threeDivisions, partialSources: ['commons'] })).toEqual([]);
  });

  test('a third reading with a division has one headline', () => {
    const divisions = [createSummary({ title: 'Rail Bill: Third Reading' })];
    const billSittings = [createSitting({ title: 'Rail Bill [HL]', stageId: 10 })];

    expect(listHeadlines({ divisions, billSittings })).toEqual(['MPs backed the Rail Bill at third reading']);
  });
});
