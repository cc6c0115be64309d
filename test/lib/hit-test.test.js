import fc from 'fast-check';
import { buildChamber, computeChamberFrame } from '@/lib/chamber';
import { computeHexLayout, computeMapFrame, HEX_RADIUS } from '@/lib/hex-map';
import { findTouchedSeatIndex } from '@/lib/hit-test';
import { composeTransforms, panZoom, projectVisibleItems, transformPoint } from '@/lib/zoom';
import { buildSnapshotRoster } from '../support/snapshot-roster';

const roster = buildSnapshotRoster();
const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });

test.each(['commons', 'lords'])(
  'for any zoom and offset, a tap on a visible seat center in house=%s selects it',
  (house) => {
    const { seats, seatRadius } = buildChamber(roster, house);
    const widthArbitrary = fc.integer({ min: 288, max: 420 });

    fc.assert(
      fc.property(
        widthArbitrary,
        fractionArbitrary,
        fractionArbitrary,
        fractionArbitrary,
        (width, zoomFraction, xFraction, yFraction) => {
          const { viewport, fit } = computeChamberFrame(width);
          const scale = 1 + 5 * zoomFraction;
          const zoom = panZoom(
            { scale, x: 0, y: 0 },
            -xFraction * width * scale,
            -yFraction * viewport.height * scale,
            viewport,
          );
          const transform = composeTransforms(zoom, fit);
          return projectVisibleItems(seats, transform, viewport, 0).every(
            (point) => seats[findTouchedSeatIndex(point, transform, seats, seatRadius)] === point.item,
          );
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  },
);

test('a tap on each of the 650 hexagon centers selects that constituency', () => {
  const layout = computeHexLayout(roster.constituencies);
  const { fit } = computeMapFrame(layout, { width: 288, height: 330 }, 14);

  const selectedIndexes = layout.cells.map((cell) =>
    findTouchedSeatIndex(transformPoint(fit, cell), fit, layout.cells, HEX_RADIUS),
  );

  expect(selectedIndexes).toEqual([...Array(650).keys()]);
});

test('returns -1 for a touch that is far from every seat', () => {
  expect(findTouchedSeatIndex({ x: 13, y: 0 }, { scale: 1, x: 0, y: 0 }, [{ x: 0, y: 0 }], 5)).toBe(-1);
});
