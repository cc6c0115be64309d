import { act, fireEvent, screen } from '@testing-library/react-native';
import { getContributionKey, getContributionPath } from '@/lib/contribution';
import { getMemberPath } from '@/lib/routes';
import { MAX_RECORD_BYTES } from '@/store/record-cache';
import { addSpeech } from '../../dev/mock-server/sample-speeches';
import { BATH_MP, HEXHAM } from '../support/known-records';
import { flushUpdates, renderApp } from '../support/render-app';
import { startTestServer } from '../support/test-server';
import { completeStep, getStepPath, TOUR_STEPS } from './tour';

const hasText = (node) =>
  node.findAllByType('Text').some(({ children, props }) => !props['aria-hidden'] && children.length > 0);

test.each(TOUR_STEPS)('every control of tour step %# has a role and a label', async (step) => {
  const server = await startTestServer();
  const app = await renderApp({
    path: getStepPath(step, server.state),
    server,
    preferences: { myConstituencyId: HEXHAM.id },
  });
  await completeStep(app, step);

  const controls = screen.root.findAll(
    ({ type, props }) => type === 'View' && props.onClick && props.accessible,
  );
  const isLabeled = (node) =>
    (node.props.role ?? node.props.accessibilityRole) && (node.props.accessibilityLabel || hasText(node));

  expect(controls.length).toBeGreaterThan(0);
  expect(controls.filter((node) => !isLabeled(node)).map(({ props }) => props.testID ?? props.role)).toEqual(
    [],
  );
});

test.each([
  ['/commons', /^Search by/],
  ['/lords', /^Search by/],
  ['/map', 'Search constituencies'],
  ['/divisions', 'Search by title'],
  ['/bills', 'Search bills by title'],
  ['/debates', 'Word or phrase'],
  [getMemberPath(BATH_MP.id), 'Search these votes'],
])('100,000 pasted characters at path=%s get a message and reach no request', async (path, label) => {
  const { server } = await renderApp({ path });
  const field = screen.getByLabelText(label);

  fireEvent.changeText(field, 'z'.repeat(100_000));
  fireEvent(field, 'submitEditing');

  expect(await screen.findByText(/\d+ characters or fewer/)).toBeOnTheScreen();
  await flushUpdates(500);
  expect(server.requests.filter(({ url }) => url.includes('zzz'))).toEqual([]);
});

test('a speech that is too large to store is shown and not stored', async () => {
  const server = await startTestServer();
  const html = `<p>Sample opening.</p><p>${'word '.repeat(MAX_RECORD_BYTES / 5)}</p>`;
  const speech = addSpeech(server.state, { memberId: BATH_MP.id, html });

  const { runtime } = await renderApp({ path: getContributionPath(speech), server });

  expect(await screen.findByText('Sample opening.')).toBeOnTheScreen();
  expect(await runtime.recordCache.read(getContributionKey(speech))).toBeNull();
});

test('a render error shows the error boundary instead of a blank screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { runtime } = await renderApp({ path: '/commons', isOnline: false });

  act(() => runtime.rosterStore.setState(({ roster }) => ({ roster: { ...roster, asOf: 'invalid' } })));

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
