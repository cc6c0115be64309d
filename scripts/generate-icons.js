import path from 'node:path';
import { MARK_SEAT_RADIUS, MARK_SEATS } from '@/constants/app-mark';
import { PALETTES } from '@/constants/theme';
import { launchChromium } from './launch-chromium';
import { PROJECT_DIRECTORY } from './run-expo';

const colors = PALETTES.light;

/** `margin` is in mark units on each side. Android masks an adaptive icon to its central 66%. */
const ICONS = [
  { fileName: 'icon.png', size: 1024, margin: 4, backgroundColor: colors.brand },
  { fileName: 'adaptive-icon.png', size: 1024, margin: 30 },
  { fileName: 'monochrome-icon.png', size: 1024, margin: 30, seatColor: '#FFFFFF' },
  { fileName: 'notification-icon.png', size: 96, margin: -6, seatColor: '#FFFFFF' },
];

function buildIconHtml({ margin, backgroundColor = 'transparent', seatColor }) {
  const circles = MARK_SEATS.map(
    ({ x, y, colorToken }) =>
      `<circle cx="${x}" cy="${y}" r="${MARK_SEAT_RADIUS}" fill="${seatColor ?? colors[colorToken]}"/>`,
  );
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  return `<body style="margin:0;background:${backgroundColor}"><svg display="block" viewBox="${viewBox}">${circles.join('')}</svg>`;
}

async function generateIcons() {
  const browser = await launchChromium();
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(buildIconHtml(icon));
    const outputPath = path.join(PROJECT_DIRECTORY, 'assets', icon.fileName);
    await page.screenshot({ path: outputPath, omitBackground: !icon.backgroundColor });
  }
  await browser.close();
}

generateIcons();
