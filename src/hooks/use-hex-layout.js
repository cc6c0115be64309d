import { useMemo } from 'react';
import { buildConstituencySeats } from '@/lib/constituency-seats';
import { computeHexLayout } from '@/lib/hex-map';
import { useMyConstituency, useRoster } from './use-roster';

/** Returns `{ layout, myCell }`: the map of the current roster, and the user's cell in it or null. */
export function useHexLayout() {
  const { constituencies } = useRoster();
  const myConstituencyId = useMyConstituency()?.id;
  const layout = useMemo(() => computeHexLayout(buildConstituencySeats(constituencies)), [constituencies]);
  return { layout, myCell: layout.cells.find(({ id }) => id === myConstituencyId) ?? null };
}
