import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { splitVoters } from '../support/mock-divisions';
import { flushUpdates } from '../support/render-app';
import { getShownTally, openDivision } from '../support/replay-screen';

const VOTERS = splitVoters({ ayeCount: 300, noCount: 250 });

afterEach(() => jest.restoreAllMocks());

test('with the app’s reduced motion setting, a division opens in its final state', async () => {
  await openDivision(VOTERS, { preferences: { reducedMotion: true } });

  expect(screen.getByText('Aye wins')).toBeOnTheScreen();
  expect(getShownTally()).toEqual({ aye: 300, no: 250 });
});

test('with the system’s reduced motion setting, a division opens in its final state', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);

  await openDivision(VOTERS);
  await flushUpdates(100);

  expect(screen.getByText('Aye wins')).toBeOnTheScreen();
  expect(getShownTally()).toEqual({ aye: 300, no: 250 });
});
