import { parseContributionSearch, parseDebateContribution } from '@/api/hansard';
import { parseCareerEntries, parseSynopsis } from '@/api/member-career';
import { parseInterests } from '@/api/member-interests';
import { parsePeerVotes } from '@/api/peer-votes';
import { parseQuestion, parseQuestionSearch } from '@/api/written-questions';
import { convertHtmlToText } from '@/lib/html-text';
import { HEXHAM_MP, PEER_WITH_SHARED_EMAIL } from '../support/known-records';
import { startTestServer } from '../support/test-server';
import { listFieldPaths, readOpenApi, readSample } from './reference';

const MARKUP = /<\/?\w|&\w+;/;

describe('Hansard', () => {
  test('parses a recorded search', () => {
    const { contributions, totalCount } = parseContributionSearch(readSample('hansard/spoken'));

    expect(totalCount).toBe(4);
    expect(contributions[3]).toMatchObject({ memberId: 5070, house: 'commons', date: '2026-09-02' });
  });

  test('parses a search with no results', () => {
    expect(parseContributionSearch(readSample('hansard/spoken-empty')).contributions).toEqual([]);
  });

  test('rejects the failure body', () => {
    expect(() => parseContributionSearch(readSample('hansard/spoken-error'))).toThrow(/invalid/);
  });

  test('finds a contribution in a debate, whatever the case of its id', () => {
    const body = readSample('hansard/debate');
    const item = body.Items.find(({ ExternalId }) => /[a-f]/.test(ExternalId ?? ''));

    expect(parseDebateContribution(body, item.ExternalId.toUpperCase()).html).toBe(item.Value);
  });

  test('finds a contribution in a child debate', () => {
    const body = readSample('hansard/debate-with-children');
    const [child] = body.ChildDebates;
    const item = child.Items.find(({ MemberId }) => MemberId);

    expect(parseDebateContribution(body, item.ExternalId.toUpperCase())).toMatchObject({
      debateTitle: child.Overview.Title,
      memberId: item.MemberId,
    });
  });

  test('leaves no markup in any recorded text', () => {
    const htmlTexts = [
      ...readSample('hansard/spoken').Results.map((row) => row.ContributionTextFull),
      ...readSample('hansard/debate').Items.map((item) => item.Value ?? ''),
    ];

    expect(htmlTexts.map(convertHtmlToText).join('\n')).not.toMatch(MARKUP);
  });
});

describe('written questions', () => {
  test('parses a recorded search', () => {
    const { questions, totalCount } = parseQuestionSearch(readSample('questions-statements/questions'));

    expect(totalCount).toBe(259);
    expect(questions[0]).toMatchObject({
      askedOn: '2026-08-28',
      answeredOn: '2026-09-04',
      status: 'answered',
    });
  });

  test('converts a recorded answer to one line for each paragraph', () => {
    const { answerText } = parseQuestion(readSample('questions-statements/question'));

    expect(answerText.split('\n')).toHaveLength(4);
    expect(answerText).not.toMatch(MARKUP);
  });
});

describe('Members', () => {
  test('parses a Commons register with a nested payment', () => {
    const [interest] = parseInterests(readSample('members/registered-interests-commons'));

    expect(interest.children[0].registrationNote).toBe('Registered 20 November 2024');
  });

  test('merges the repeated categories of a Lords register', () => {
    const interests = parseInterests(readSample('members/registered-interests-lords'));

    expect(interests).toHaveLength(5);
    expect(new Set(interests.map(({ category }) => category)).size).toBe(3);
  });

  test('parses a biography, latest entry first', () => {
    const entries = parseCareerEntries(readSample('members/biography'));

    expect(entries).toHaveLength(9);
    expect(entries[0]).toMatchObject({ kind: 'party', startDate: '2026-07-30', endDate: null });
  });

  test('removes the link from a synopsis', () => {
    expect(parseSynopsis(readSample('members/synopsis'))).toContain(
      'MP for Hackney North and Stoke Newington,',
    );
  });

  // The route has no recorded response, so the mock's rows are checked against the OpenAPI schema.
  test('reads a peer’s votes from exactly the documented fields', async () => {
    const { http } = await startTestServer();
    const documentedNames = Object.keys(readOpenApi('members').components.schemas.Vote.properties);

    const body = await http.getJson('members', `/Members/${PEER_WITH_SHARED_EMAIL.id}/Voting`, {
      params: { house: 2 },
    });

    expect(Object.keys(body.items[0].value).sort()).toEqual(documentedNames.sort());
    expect(parsePeerVotes(body).votes).toHaveLength(20);
  });
});

test.each([
  [
    'questions-statements/questions',
    'questions',
    `/writtenquestions/questions?askingMemberId=${HEXHAM_MP.id}`,
  ],
  ['hansard/spoken', 'hansard', '/search/contributions/Spoken.json'],
  ['members/synopsis', 'members', `/Members/${HEXHAM_MP.id}/Synopsis`],
  ['members/registered-interests-commons', 'members', `/Members/${HEXHAM_MP.id}/RegisteredInterests?house=1`],
])('the mock sends only fields that are in sample=%s', async (sampleName, service, path) => {
  const { http } = await startTestServer();

  const mockPaths = listFieldPaths(await http.getJson(service, path));

  expect(listFieldPaths(readSample(sampleName))).toEqual(expect.arrayContaining(mockPaths));
});
