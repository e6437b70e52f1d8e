const MAX_ZOOM_SCALE = 4;

export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, minimum: number, maximum: number): number =>
  Math.min(Math.max(value, minimum), maximum);

/** Moves the zoomed page, but never so far that its edge enters the viewport. */
export function panZoom(zoom: Zoom, changeX: number, changeY: number, viewport: Size): Zoom {
  const maxX = (viewport.width * (zoom.scale - 1)) / 2;
  const maxY = (viewport.height * (zoom.scale - 1)) / 2;
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + changeX, -maxX, maxX),
    y: clamp(zoom.y + changeY, -maxY, maxY),
  };
}

/** Scales by `factor` and keeps what is under the viewport point `focus` in place. */
export function scaleZoom(zoom: Zoom, factor: number, focus: { x: number; y: number }, viewport: Size): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const shift = 1 - scale / zoom.scale;
  const changeX = (focus.x - viewport.width / 2 - zoom.x) * shift;
  const changeY = (focus.y - viewport.height / 2 - zoom.y) * shift;
  return panZoom({ ...zoom, scale }, changeX, changeY, viewport);
}
