import { parseElectionResult } from '@/api/election-result';
import { parseMemberEmail } from '@/api/member-contact';
import { parseMember, parseMemberSearch } from '@/api/members';
import { parsePostcodeArea } from '@/api/postcodes';
import { loadSnapshotConstituencies } from '@/store/snapshot';
import { startTestServer } from '../support/test-server';
import { listFieldPaths, readSample } from './reference';

test('parses a recorded page of MPs', () => {
  const { members, totalCount } = parseMemberSearch(readSample('members/search-commons'));

  expect([members.length, totalCount]).toEqual([20, 649]);
  expect(members[0]).toMatchObject({
    id: 172,
    house: 'commons',
    constituencyId: 4074,
    startDate: '1987-06-11',
    status: 'active',
  });
});

test('reads membershipFrom of a peer as the peerage type', () => {
  const [peer] = parseMemberSearch(readSample('members/search-lords-last-page')).members;

  expect(peer).toMatchObject({ house: 'lords', constituencyId: null, peerageType: 'Life peer' });
});

test('parses a recorded former member', () => {
  expect(parseMember(readSample('members/member-former'))).toMatchObject({
    status: 'former',
    endDate: '2015-03-30',
  });
});

test('prefers the parliamentary office in a recorded contact list', () => {
  const body = readSample('members/contact');

  expect(parseMemberEmail(body)).toBe(body.value.find(({ type }) => type === 'Parliamentary office').email);
});

test('computes the published majority from recorded unsorted candidates', () => {
  const { value } = readSample('members/constituency-election-result-latest');

  expect(parseElectionResult({ value: { ...value, majority: 0 } }).majority).toBe(value.majority);
});

test('uses the published figures when the recorded candidate list is incomplete', () => {
  const result = parseElectionResult(readSample('members/latest-election-result'));

  expect(result).toMatchObject({ majority: 15_080, validVoteCount: 40_959, candidates: null });
});

test('joins a recorded postcode to its constituency by ONS code', () => {
  const { onsCode } = parsePostcodeArea(readSample('postcodes/postcode'));

  expect(loadSnapshotConstituencies().find((constituency) => constituency.onsCode === onsCode).name).toBe(
    'York Central',
  );
});

test('parses a recorded Jersey postcode as a Crown Dependency', () => {
  expect(parsePostcodeArea(readSample('postcodes/postcode-jersey'))).toEqual({
    onsCode: null,
    isCrownDependency: true,
  });
});

test.each([
  ['members', '/Members/Search', 'members/search-commons'],
  ['members', '/Members/5081', 'members/member'],
  ['members', '/Members/5081/Contact', 'members/contact'],
  ['members', '/Members/5081/LatestElectionResult', 'members/constituency-election-result-latest'],
  ['postcodes', '/postcodes/YO17HH', 'postcodes/postcode'],
])('the mock %s %s sends only fields of the recorded response', async (service, path, sampleName) => {
  const { http } = await startTestServer();

  const body = await http.getJson(service, path);

  expect(listFieldPaths(readSample(sampleName))).toEqual(expect.arrayContaining(listFieldPaths(body)));
});
