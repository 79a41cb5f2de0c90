import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { LOGO } from '../src/constants/logo';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets');
const ICON_SIDE_PX = 1024;

/** Keeps the tiles inside the circle that every Android launcher mask leaves visible. */
const ADAPTIVE_ICON_SCALE = 0.62;

function drawBackground(radius: number): string {
  return `<rect width="${LOGO.size}" height="${LOGO.size}" rx="${radius}" fill="${LOGO.background}"/>`;
}

function drawTiles(scale: number): string {
  const offset = (LOGO.size * (1 - scale)) / 2;
  const tiles = LOGO.tiles.map(
    ({ x, y, radius, fill, opacity }) =>
      `<rect x="${x}" y="${y}" width="${LOGO.tileSize}" height="${LOGO.tileSize}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`,
  );
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${tiles.join('')}</g>`;
}

function renderSvg(content: string): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIDE_PX}" height="${ICON_SIDE_PX}" viewBox="0 0 ${LOGO.size} ${LOGO.size}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

async function generateIcons(): Promise<void> {
  const icons = {
    // The App Store refuses an icon with an alpha channel.
    'icon.png': renderSvg(drawBackground(0) + drawTiles(1)).removeAlpha(),
    'adaptive-icon.png': renderSvg(drawTiles(ADAPTIVE_ICON_SCALE)),
    'splash-icon.png': renderSvg(drawBackground(LOGO.radius) + drawTiles(1)),
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, image] of Object.entries(icons)) {
    await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void generateIcons();
