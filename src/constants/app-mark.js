/** The mark in a 100 × 100 box: two arcs of seats, one of them gold. The app icons are drawn from it too. */

const CENTER = { x: 50, y: 67 };

function createArc(radius, seatCount, accentIndex) {
  return Array.from({ length: seatCount }, (_, index) => {
    const angle = (Math.PI * index) / (seatCount - 1);
    return {
      x: CENTER.x - radius * Math.cos(angle),
      y: CENTER.y - radius * Math.sin(angle),
      colorToken: index === accentIndex ? 'accent' : 'onHeroSecondary',
    };
  });
}

export const MARK_SEAT_RADIUS = 6;
export const MARK_SEATS = [...createArc(34, 7, 4), ...createArc(16, 4)];
