import { classifyDivision } from '@/lib/division-question';

const classifyTitle = (title) => classifyDivision({ house: 'commons', title });

test.each([
  ['Sample Bill: Reasoned Amendment to Second Reading', 'reasonedAmendment'],
  ['Sample Bill: Second Reading: Reasoned Amendment', 'reasonedAmendment'],
  ['Sample (Amendment) Bill [Lords]: Second Reading', 'secondReading'],
  ['Sample Bill Third Reading', 'thirdReading'],
  ['Sample Bill: motion to disagree with Lords Amendment 2', 'lordsAmendmentDisagreement'],
  ['Sample Bill: motion to agree to Lords Amendment 2', 'lordsAmendmentAgreement'],
  ['Sample Bill: Amendments (a) and (b) in lieu of Lords Amendment 2', 'lordsAmendmentReplacement'],
  ['Sample Bill Report Stage: New Clause 6', 'newClause'],
  ['Sample subject: 10 Minute Rule Motion', 'tenMinuteRule'],
  ['Opposition Day: Sample subject', 'oppositionDay'],
  ['Government Amendment to Opposition day debate on Sample subject', 'oppositionDayAmendment'],
  ['Opposition Day Motion: Sample subject - Prime Minister’s Amendment', 'oppositionDayAmendment'],
  ['Closure motion', 'closure'],
  ['Sample Bill: Second Reading: Closure motion', 'closure'],
])('classifies "%s" as %s', (title, expectedKind) => {
  expect(classifyTitle(title).kind).toBe(expectedKind);
});

test.each([
  'Draft Sample Regulations 2026',
  'Sample Bill Report Stage: Amendment (a) to New Clause 6',
  'Sample Bill: Amendment to Second Reading',
  'Sample Bill: Amendment (a) to Lords Amendment 33',
  'Sample Bill: motion to agree with Lords Amendment 1 and motion to disagree with Lords Amendment 2',
  'Opposition Day: Sample subject: Amendment (b)',
])('has no sentence for "%s"', (title) => {
  expect(classifyTitle(title)).toBeNull();
});

test('says that an Aye to a reasoned amendment opposes the bill', () => {
  expect(classifyTitle('Sample Bill: Reasoned Amendment to Second Reading').ayeMeaning).toMatch(
    /opposed the bill/,
  );
});

test('has no sentence for a Lords division', () => {
  expect(classifyDivision({ house: 'lords', title: 'Sample Bill: Third Reading' })).toBeNull();
});
