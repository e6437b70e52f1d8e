import { drawLine, drawShape, renderJpeg } from './shapes.js';

const drawText = (x: number, y: number, anchor: string, size: number, text: string): string =>
  `<text x="${x}" y="${y}" text-anchor="${anchor}" font-family="monospace" font-size="${size}" fill="#27303B">${text}</text>`;

const drawItem = (y: number, name: string, price: string): string =>
  drawText(80, y, 'start', 15, name) + drawText(320, y, 'end', 15, price);

/** A till receipt for £45.00 on a table. */
export function renderReceipt(): Promise<Buffer> {
  return renderJpeg(
    [
      drawShape('M0 0H400V520H0z', '#B98A5E'),
      drawShape(`M60 40H340V470${'l-10 10l-10-10'.repeat(14)}z`, '#FFFDF7'),
      drawText(200, 100, 'middle', 24, 'LITTLE STEPS'),
      drawText(200, 126, 'middle', 13, '14 High Street'),
      drawLine('M80 156H320M80 262H320', '#B8BEC6', 1.5),
      drawItem(196, 'School shoes, 4', '41.00'),
      drawItem(230, 'Black polish', '4.00'),
      drawItem(296, 'TOTAL', '£45.00'),
      ...Array.from({ length: 30 }, (_, index) =>
        drawLine(`M${98 + index * 7} 346v50`, '#27303B', 1 + ((index * 7) % 4)),
      ),
      drawText(200, 436, 'middle', 13, 'Thank you'),
    ],
    520,
  );
}
