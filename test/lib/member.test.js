import { formatMajorityPercent } from '@/lib/election';
import { getInitials, getMemberSubtitle } from '@/lib/member';

test.each([
  ['Sir Keir Starmer', 'commons', 'KS'],
  ['Órfhlaith Begley', 'commons', 'ÓB'],
  ['Baroness May of Maidenhead', 'lords', 'BM'],
  ['Lord Young of Cookham', 'lords', 'LY'],
  ['The Earl of Kinnoull', 'lords', 'EK'],
  ['The Lord Bishop of Bath and Wells', 'lords', 'BB'],
])('the initials of %s in house=%s are %s', (name, house, expectedInitials) => {
  expect(getInitials({ name, house })).toBe(expectedInitials);
});

test.each([
  ['leave', 'Crossbench · On leave of absence'],
  ['suspended', 'Crossbench · Suspended'],
  ['disqualified', 'Crossbench · Disqualified'],
])('labels a peer with status=%s', (status, expectedSubtitle) => {
  expect(getMemberSubtitle({ house: 'lords', party: { name: 'Crossbench' }, status })).toBe(expectedSubtitle);
});

test.each([
  [3_713, 51_692, '7.2%'],
  [15, 41_256, '0.04%'],
])('majority=%d of validVoteCount=%d is %s', (majority, validVoteCount, expectedText) => {
  expect(formatMajorityPercent({ majority, validVoteCount })).toBe(expectedText);
});
