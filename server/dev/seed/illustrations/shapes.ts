import sharp from 'sharp';

// Every scene is drawn on a 400 × 400 canvas, as SVG fragments.

export function drawSky(topColor: string, bottomColor: string): string {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>
    <rect width="400" height="400" fill="url(#sky)"/>`;
}

export const drawCircle = (x: number, y: number, radius: number, color: string, opacity = 1): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" opacity="${opacity}"/>`;

export const drawShape = (path: string, color: string): string => `<path d="${path}" fill="${color}"/>`;

export const drawLine = (path: string, color: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const placeAt = (x: number, y: number, scale: number, ...parts: string[]): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;

export const drawSun = (x: number, y: number, color = '#FFD166'): string =>
  drawCircle(x, y, 62, color, 0.18) + drawCircle(x, y, 46, color, 0.3) + drawCircle(x, y, 32, color);

export const drawCloud = (x: number, y: number, scale = 1): string =>
  placeAt(x, y, scale, drawShape('M-40 12a15 15 0 0 1 6-28a24 24 0 0 1 45-6a18 18 0 0 1 22 34z', '#FFFFFF'));

/** Ground from `y` down, bent by `rise`. */
export const drawHill = (y: number, rise: number, color: string): string =>
  drawShape(`M0 ${y}Q100 ${y - rise} 200 ${y}T400 ${y}V400H0z`, color);

export const drawTree = (x: number, y: number, scale: number, color: string): string =>
  placeAt(
    x,
    y,
    scale,
    drawLine('M0 0V-50', '#6B4226', 9),
    drawCircle(0, -78, 32, color),
    drawCircle(-24, -58, 22, color),
    drawCircle(24, -58, 22, color),
  );

export const drawPine = (x: number, y: number, scale: number, color: string): string =>
  placeAt(x, y, scale, drawShape('M0-110L26-66H14L38-30H22L46 0H-46L-22-30H-38L-14-66H-26z', color));

/** Dots spread evenly over the top `height` of the canvas: stars, snow or confetti. */
export function drawDots(count: number, height: number, radius: number, colors: string[]): string {
  return Array.from({ length: count }, (_, index) =>
    drawCircle(
      (index * 247.2) % 400,
      (index * index * 37.7) % height,
      radius * (0.6 + (index % 3) * 0.3),
      colors[index % colors.length] as string,
    ),
  ).join('');
}

function drawChild(coatColor: string, hair: string): string {
  return [
    drawLine('M-7 0V-26M7 0V-26', '#27405F', 8),
    drawLine('M-12-56L-28-40M12-56L29-72', coatColor, 8),
    drawShape('M-13-62H13L19-22H-19z', coatColor),
    drawCircle(0, -78, 17, '#F2BF98'),
    hair,
    drawCircle(-6, -76, 1.8, '#2B1B12'),
    drawCircle(6, -76, 1.8, '#2B1B12'),
    drawLine('M-5-70Q0-65 5-70', '#A8442F', 1.8),
  ].join('');
}

const FRINGE = 'M-18-78a18 19 0 0 1 36 0Q6-84 2-89Q-6-82-18-78z';

export const drawMia = (x: number, y: number, scale: number): string =>
  placeAt(
    x,
    y,
    scale,
    drawChild(
      '#E8467C',
      drawShape(FRINGE, '#A3511F') + drawCircle(-20, -84, 7, '#A3511F') + drawCircle(20, -84, 7, '#A3511F'),
    ),
  );

export const drawLeo = (x: number, y: number, scale: number): string =>
  placeAt(x, y, scale, drawChild('#F5A623', drawShape(FRINGE, '#3B2A20')));

export function renderJpeg(parts: string[], height = 400): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="${height * 3}" viewBox="0 0 400 ${height}">${parts.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
