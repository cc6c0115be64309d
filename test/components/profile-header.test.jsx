import { render, screen } from '@testing-library/react-native';
import { ProfileHeader } from '@/components/member/profile-header';
import { RuntimeContext } from '@/hooks/use-runtime';
import { getSnapshotElectionResult, getSnapshotEmail } from '@/store/snapshot';
import { flushUpdates } from '../support/render-app';
import { createTestRuntime } from '../support/test-runtime';

const PLACEHOLDER_VALUE = /\b(null|undefined|NaN|Invalid Date)\b/;

function collectText(node) {
  if (typeof node === 'string') return node;
  return [
    node.props['aria-label'],
    node.props.accessibilityLabel,
    ...(node.children ?? []).map(collectText),
  ].join(' ');
}

test('renders every snapshot member with their name and no placeholder value', async () => {
  const { runtime } = await createTestRuntime({ isOnline: false });
  const members = [...runtime.rosterStore.getState().roster.membersById.values()];
  const buildHeader = (member) => (
    <RuntimeContext value={runtime}>
      <ProfileHeader
        member={member}
        email={getSnapshotEmail(member.id)}
        electionResult={getSnapshotElectionResult(member)}
      />
    </RuntimeContext>
  );
  render(buildHeader(members[0]));
  await flushUpdates();

  const faultyIds = members.flatMap((member) => {
    screen.rerender(buildHeader(member));
    const text = collectText(screen.toJSON());
    return text.includes(member.name) && !PLACEHOLDER_VALUE.test(text) ? [] : [member.id];
  });

  expect(members.length).toBeGreaterThan(1_400);
  expect(faultyIds).toEqual([]);
});
