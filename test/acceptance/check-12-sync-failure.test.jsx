import { screen } from '@testing-library/react-native';
import { formatLongDate } from '@/lib/date';
import { pullToRefresh, renderApp } from '../support/render-app';
import { TEST_TODAY } from '../support/test-time';
import { addDecidedDivision, clearActivity } from '../support/week-scenarios';

const TITLE = 'Sample motion on harbours';
const BANNER_TEXT = `Couldn’t update. Showing what’s saved, as of ${formatLongDate(TEST_TODAY)}.`;

async function refreshThenFail() {
  const { server } = await renderApp();
  clearActivity(server.state);
  addDecidedDivision(server.state, { title: TITLE });
  await pullToRefresh();
  server.faults.add({ mode: 'serverError' });
  await pullToRefresh();
  return server;
}

test('after a 500 on pull-to-refresh the cached digest stays and a banner appears', async () => {
  await refreshThenFail();

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(BANNER_TEXT, { exact: false });
});

test('the next successful refresh removes the banner', async () => {
  const server = await refreshThenFail();
  server.faults.clear();

  await pullToRefresh();

  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
});
