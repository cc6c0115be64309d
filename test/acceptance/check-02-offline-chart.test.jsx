import { PARTY_IDS } from '@/constants/parties';
import { PALETTES } from '@/constants/theme';
import { getPartyColor } from '@/lib/party-color';
import { listDrawnShapes, typeSearch } from '../support/chart-driver';
import { renderApp } from '../support/render-app';
import { buildSnapshotRoster } from '../support/snapshot-roster';

const renderOfflineChart = () =>
  renderApp({ path: '/commons', isOnline: false, preferences: { lastSyncAtMs: null } });

test('draws 650 seats offline', async () => {
  await renderOfflineChart();

  expect(listDrawnShapes()).toHaveLength(650);
});

test('dims every other party when a party abbreviation is searched', async () => {
  const { partiesById, membersByHouse } = buildSnapshotRoster();
  const party = partiesById.get(PARTY_IDS.liberalDemocrat);
  const seatCount = membersByHouse.commons.filter((member) => member.party === party).length;
  await renderOfflineChart();

  await typeSearch('LD');

  expect(listDrawnShapes(getPartyColor(party, 'light'))).toHaveLength(seatCount);
  expect(listDrawnShapes(PALETTES.light.dimmed)).toHaveLength(650 - seatCount);
});
