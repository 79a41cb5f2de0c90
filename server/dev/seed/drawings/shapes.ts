import sharp from 'sharp';

const PICTURE_SIDE_PX = 720;
const SHADOW_COLOR = '#2A160A30';

/** Every coordinate is in a 100×100 view box. */
export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, rx: number, ry: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function drawRect(
  [x, y, width, height]: [number, number, number, number],
  radius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function strokePath(path: string, width: number, stroke: string): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function transformShapes(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

/** Copies `shapes` evenly around the centre. */
export function repeatRadially(count: number, ...shapes: string[]): string {
  return Array.from({ length: count }, (_, index) =>
    transformShapes(`rotate(${(index * 360) / count} 50 50)`, ...shapes),
  ).join('');
}

/** `shapes` are drawn around the origin and copied to each `x y` position. */
export function repeatAt(positions: string[], ...shapes: string[]): string {
  return positions.map((position) => transformShapes(`translate(${position})`, ...shapes)).join('');
}

/** Seen from above. */
export function drawDish(radius: number, rimColor: string, innerColor: string): string {
  return (
    drawCircle(52.5, 54, radius, SHADOW_COLOR) +
    drawCircle(50, 50, radius, rimColor) +
    drawCircle(50, 50, radius * 0.86, innerColor)
  );
}

export function drawGroundShadow(y: number, radius: number): string {
  return drawEllipse(52, y, radius, 3.5, SHADOW_COLOR);
}

export interface Drawing {
  background: [string, string];
  shapes: string[];
}

export function renderDrawing({ background: [from, to], shapes }: Drawing): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIDE_PX}" height="${PICTURE_SIDE_PX}" viewBox="0 0 100 100">
    <linearGradient id="background" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>
    <rect width="100" height="100" fill="url(#background)"/>
    ${fillPath('M0 0H62L0 74Z', '#FFFFFF14')}${shapes.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
