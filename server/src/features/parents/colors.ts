const BLUE = '#1D64D8';
const ORANGE = '#C2410C';
const TEAL = '#0B7A75';
const VIOLET = '#6D3FD1';
const ROSE = '#BE185D';
const GREEN = '#2F7D32';
const OCHRE = '#946200';
const PLUM = '#93329E';

export const PARENT_COLORS = [BLUE, ORANGE, TEAL, VIOLET, ROSE, GREEN, OCHRE, PLUM] as const;

export type ParentColor = (typeof PARENT_COLORS)[number];

/** Each pair stays distinct under red-green colour blindness. */
const pairedColors: Record<ParentColor, ParentColor> = {
  [BLUE]: ORANGE,
  [ORANGE]: BLUE,
  [TEAL]: OCHRE,
  [VIOLET]: ORANGE,
  [ROSE]: OCHRE,
  [GREEN]: PLUM,
  [OCHRE]: BLUE,
  [PLUM]: GREEN,
};

export function getPairedColor(color: ParentColor): ParentColor {
  return pairedColors[color];
}
