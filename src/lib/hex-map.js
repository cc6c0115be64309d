/** Chart units between the centers of neighboring hexagons. */
export const HEX_SPACING = 200;
/** From a hexagon's center to its corners. */
export const HEX_RADIUS = HEX_SPACING / Math.sqrt(3);

const ROW_HEIGHT = 1.5 * HEX_RADIUS;
const DRAWN_FRACTION = 0.92;
const MAX_LABEL_LINE_LENGTH = 10;
const COMPASS_ABBREVIATIONS = { North: 'N', South: 'S', East: 'E', West: 'W', Central: 'C' };

/** Returns the relative SVG path commands that draw a hexagon, with a corner at the top, around the current point. */
function buildHexagonOutline(radius) {
  const halfWidth = Math.round((radius * Math.sqrt(3)) / 2);
  const halfSide = Math.round(radius / 2);
  const side = 2 * halfSide;
  return `m0 ${-side}l${halfWidth} ${halfSide}v${side}l${-halfWidth} ${halfSide}l${-halfWidth} ${-halfSide}v${-side}z`;
}

export const HEX_OUTLINE = buildHexagonOutline(HEX_RADIUS * DRAWN_FRACTION);

/**
 * Returns `{ cells, width, height }`, where each cell is its item plus `x` and `y` in chart units. hexRow increases
 * northwards and can be negative; odd rows are shifted east by half a hexagon.
 */
export function computeHexLayout(items) {
  const getX = ({ hexColumn, hexRow }) => (hexColumn + (hexRow & 1) / 2) * HEX_SPACING;
  const getY = ({ hexRow }) => -hexRow * ROW_HEIGHT;
  const left = Math.min(...items.map(getX)) - HEX_RADIUS;
  const top = Math.min(...items.map(getY)) - HEX_RADIUS;
  const cells = items.map((item) => ({
    ...item,
    x: Math.round(getX(item) - left),
    y: Math.round(getY(item) - top),
  }));
  return {
    cells,
    width: Math.max(...cells.map(({ x }) => x)) + HEX_RADIUS,
    height: Math.max(...cells.map(({ y }) => y)) + HEX_RADIUS,
  };
}

/** Returns the `{ viewport, fit }` of lib/zoom.js that centers `layout` inside `viewport`, `inset` from its edges. */
export function computeMapFrame(layout, viewport, inset) {
  const scale = Math.min(
    (viewport.width - 2 * inset) / layout.width,
    (viewport.height - 2 * inset) / layout.height,
  );
  const x = (viewport.width - layout.width * scale) / 2;
  const y = (viewport.height - layout.height * scale) / 2;
  return { viewport, fit: { scale, x, y } };
}

const truncateWord = (word) =>
  word.length > MAX_LABEL_LINE_LENGTH ? `${word.slice(0, MAX_LABEL_LINE_LENGTH - 2)}…` : word;

/** Returns a name that fits a hexagon, in at most three lines. Whatever is omitted becomes '…'. */
export function shortenConstituencyName(name) {
  const words = name
    .replace(/,/g, '')
    .split(/[ -]/)
    .map((word) => (word === 'and' ? '&' : truncateWord(COMPASS_ABBREVIATIONS[word] ?? word)));

  const lines = [];
  for (const word of words) {
    const joinedLine = `${lines[lines.length - 1]} ${word}`;
    if (lines.length > 0 && joinedLine.length <= MAX_LABEL_LINE_LENGTH) lines[lines.length - 1] = joinedLine;
    else lines.push(word);
  }
  return lines.length > 3 ? `${lines.slice(0, 2).join('\n')}\n…` : lines.join('\n');
}
