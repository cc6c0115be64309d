import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AppProviders } from '@/components/app-providers';
import { createTestRuntime } from './test-runtime';

/**
 * Renders the real routes at `path` against a mock server; other options go to createTestRuntime.
 * Resolves to `{ runtime, services, server, getPathname, getCommitCount }` once the first screen is mounted.
 */
export async function renderApp({ path = '/', ...options } = {}) {
  const context = await createTestRuntime(options);
  let commitCount = 0;
  const countCommit = () => {
    commitCount += 1;
  };

  function Wrapper({ children }) {
    return (
      <Profiler id="app" onRender={countCommit}>
        <AppProviders services={context.services}>{children}</AppProviders>
      </Profiler>
    );
  }

  const { getPathname } = renderRouter('./src/app', { initialUrl: path, wrapper: Wrapper });
  // renderRouter installs fake timers, which would stall real HTTP requests.
  jest.useRealTimers();
  await flushUpdates();
  return { ...context, getPathname, getCommitCount: () => commitCount };
}

/** Lets pending promises, zero-delay timers and the renders that they cause finish. */
export async function flushUpdates(durationMs = 0) {
  await act(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
}

/** Pulls the visible screen's list down, and resolves when its refresh has finished. */
export async function pullToRefresh() {
  const [scrollView] = screen.root
    .findAll((node) => node.type === 'RCTScrollView' && node.props.refreshControl)
    .slice(-1);
  await act(() => scrollView.props.refreshControl.props.onRefresh());
}
