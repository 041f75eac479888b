// Draws the app icons and the splash image in assets/ from the geometry of the brand mark.
import path from 'node:path';

import { BRAND_MARK } from '@/theme/brand-mark';
import { BRAND_COLORS } from '@/theme/palette';

import { launchChromium } from './preview/chromium';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
/** Android masks an adaptive icon to its central two thirds. */
const ADAPTIVE_SCALE = 0.6;

function drawMark(dotColor: string, scale = 1): string {
  const { staircasePath, strokeWidth, dot } = BRAND_MARK;
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="${staircasePath}" stroke="${BRAND_COLORS.white}" stroke-width="${strokeWidth}" fill="none" stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${dotColor}"/></g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${BRAND_COLORS.blue}"/>`;
}

const IMAGES = [
  { fileName: 'icon.png', size: 1024, shapes: drawBackground(0) + drawMark(BRAND_COLORS.green, 0.92) },
  { fileName: 'adaptive-icon.png', size: 1024, shapes: drawMark(BRAND_COLORS.green, ADAPTIVE_SCALE) },
  { fileName: 'monochrome-icon.png', size: 1024, shapes: drawMark(BRAND_COLORS.white, ADAPTIVE_SCALE) },
  { fileName: 'notification-icon.png', size: 96, shapes: drawMark(BRAND_COLORS.white, 1.25) },
  {
    fileName: 'splash.png',
    size: 512,
    shapes: drawBackground(BRAND_MARK.cornerRadius) + drawMark(BRAND_COLORS.green),
  },
];

async function buildIcons() {
  const browser = await launchChromium();
  for (const { fileName, size, shapes } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${shapes}</svg>`,
    );
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
