import { countMemberVotes, listDigestFigures } from '@/lib/digest-figures';
import { createDigest, createSitting, createSummary } from '../support/digest-fixtures';

const WEEK_INPUTS = {
  divisions: [createSummary({ id: 1 }), createSummary({ id: 2 }), createSummary({ house: 'lords' })],
  billSittings: [createSitting()],
};

function listFigureTexts(inputs, votes) {
  const figures = listDigestFigures(
    createDigest({ ...WEEK_INPUTS, ...inputs }),
    votes ? countMemberVotes(votes) : null,
  );
  return figures.map(({ value, label }) => `${value} ${label}`);
}

test('states totals for a complete week', () => {
  expect(listFigureTexts()).toEqual(['2 Commons votes', '1 Lords vote', '1 bill moved']);
});

test('states minimums, and no Lords or bill total, for partial facts', () => {
  expect(listFigureTexts({ partialSources: ['commons', 'lords', 'bills'] })).toEqual([
    '2+ Commons votes',
    '1+ voting days',
  ]);
});

test('states no total for a source that failed', () => {
  expect(listFigureTexts({ failedSources: ['bills'] })).toEqual(['2 Commons votes', '1 Lords vote']);
});

test('counts a teller and a vote in both lobbies once each', () => {
  expect(listFigureTexts({}, ['teller_no', 'both'])).toContain('2 your MP voted');
});

test('states a minimum when a vote is unknown', () => {
  expect(listFigureTexts({}, ['aye', 'unknown'])).toContain('1+ your MP voted');
});

test.each([
  ['every vote is unknown', ['unknown', 'unknown']],
  ['the MP was not yet elected', [null, null]],
])('states no figure for my MP when %s', (_description, votes) => {
  expect(listFigureTexts({}, votes)).toEqual(listFigureTexts());
});
