import { colord } from 'colord';
import { PALETTES } from '@/constants/theme';
import { getPartyColor, MIN_SEAT_CONTRAST } from '@/lib/party-color';
import { loadSnapshotRoster } from '@/store/snapshot';

describe.each(['light', 'dark'])('in scheme=%s', (scheme) => {
  const { panel, dimmed } = PALETTES[scheme];

  test('every party is visible against the panel', () => {
    const contrasts = loadSnapshotRoster().parties.map((party) =>
      colord(getPartyColor(party, scheme)).contrast(panel),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_SEAT_CONTRAST[scheme]);
  });

  test('vacant, independent and dimmed seats are three different grays', () => {
    const vacant = colord(getPartyColor(null, scheme));
    const independentColor = getPartyColor({ id: 8, color: '#909090' }, scheme);

    expect(Math.min(vacant.contrast(independentColor), vacant.contrast(dimmed))).toBeGreaterThanOrEqual(1.5);
  });

  test('new parties without a color get distinct fallbacks', () => {
    const colors = [2001, 2002, 2003].map((id) => getPartyColor({ id, color: null }, scheme));

    expect(new Set(colors).size).toBe(3);
  });
});

test('leaves a visible color unchanged', () => {
  expect(getPartyColor({ id: 15, color: '#d50000' }, 'light')).toBe('#d50000');
});
