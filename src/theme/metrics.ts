import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { small: 6, control: 12, card: 16, hero: 20, childCard: 24, round: 999 } as const;
export const touchTarget = { parent: 44, child: 56 } as const;

export const typography = {
  figure: {
    fontSize: 40,
    lineHeight: 46,
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.5,
  },
  childTitle: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.2 },
  childBody: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  subhead: { fontSize: 14, lineHeight: 19 },
  detail: { fontSize: 13, lineHeight: 18 },
  detailStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
  marker: { fontSize: 10, lineHeight: 13, fontWeight: '800' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
