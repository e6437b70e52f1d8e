import type { ParentColor } from '../api/types';

/** A text colour with the surface that it keeps a contrast of 4.5:1 on. */
export interface Tone {
  text: string;
  surface: string;
}

export type ToneName = 'neutral' | 'success' | 'warning' | 'danger' | 'info' | 'violet' | 'teal';

const sharedColors = {
  navy: '#0F2952',
  accent: '#F5A623',
  onAccent: '#0D1B2A',
  /** Text on a header, a filled button or a parent's solid colour. */
  onDark: '#FFFFFF',
  onDarkSecondary: '#C5D3EA',
  onDarkHighlight: '#FFD166',
  /** Translucent surfaces on a header. */
  glass: 'rgba(255, 255, 255, 0.12)',
  glassBorder: 'rgba(255, 255, 255, 0.18)',
  warmGlow: 'rgba(245, 166, 35, 0.09)',
  coolGlow: 'rgba(0, 212, 170, 0.08)',
  inputBorder: '#8190A5',
  dangerSolid: '#B42318',
  successSolid: '#17703C',
  nightSky: ['#081730', '#1E4A8A'] as const,
  nightGround: '#16386C',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  isDark: false,
  header: ['#0F2952', '#1E4A8A'] as readonly [string, string],
  button: ['#1E4A8A', '#0F2952'] as readonly [string, string],
  background: '#F4F6FB',
  childBackground: '#FFF8EC',
  card: '#FFFFFF',
  selected: '#E8EEF9',
  divider: '#E1E7F0',
  text: '#0D1B2A',
  textSecondary: '#526177',
  /** Selection marks, and text on `selected`. */
  primary: '#0F2952',
  onPrimary: '#FFFFFF',
  link: '#1E4A8A',
  shadow: '0 2px 8px rgba(15, 41, 82, 0.07)',
  scrim: 'rgba(8, 23, 48, 0.6)',
  /** Behind the top corners of a page sheet. */
  sheetBackdrop: '#081730',
  tones: {
    neutral: { text: '#526177', surface: '#E8EEF9' },
    success: { text: '#17703C', surface: '#D5F5E3' },
    warning: { text: '#8A5300', surface: '#FEF3DC' },
    danger: { text: '#B42318', surface: '#FDEDEC' },
    info: { text: '#1B5E8F', surface: '#D6EAF8' },
    violet: { text: '#6D3FD1', surface: '#ECE4FC' },
    teal: { text: '#0A6F6B', surface: '#D7F1EF' },
  } as Record<ToneName, Tone>,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...sharedColors,
  isDark: true,
  header: ['#081730', '#0F2952'],
  button: ['#3169C0', '#24549C'],
  background: '#0D1B2A',
  childBackground: '#0D1B2A',
  card: '#132338',
  selected: '#1E3A5F',
  divider: '#243750',
  text: '#F4F6FB',
  textSecondary: '#A9B8CE',
  primary: '#DCE8FF',
  onPrimary: '#0F2952',
  link: '#9CC2FF',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  sheetBackdrop: '#000000',
  tones: {
    neutral: { text: '#BCC9DC', surface: '#1E3A5F' },
    success: { text: '#7FDDA4', surface: '#12372A' },
    warning: { text: '#FFCB70', surface: '#3B2E14' },
    danger: { text: '#FFA399', surface: '#43201F' },
    info: { text: '#8FCBF5', surface: '#14344F' },
    violet: { text: '#C6B0FF', surface: '#2E2852' },
    teal: { text: '#79DDD6', surface: '#0F3739' },
  },
};

/** Keyed by the solid colour, which is what a parent's record stores. */
export const parentPalette: Record<
  ParentColor,
  { name: string; lightTint: string; darkTint: string; shade: string }
> = {
  '#1D64D8': { name: 'Blue', lightTint: '#C4DAFF', darkTint: '#2A4778', shade: '#13428F' },
  '#C2410C': { name: 'Orange', lightTint: '#FDCCBD', darkTint: '#6F3421', shade: '#802B08' },
  '#0B7A75': { name: 'Teal', lightTint: '#ACE6E2', darkTint: '#005350', shade: '#07514D' },
  '#6D3FD1': { name: 'Violet', lightTint: '#D9D3FE', darkTint: '#493D74', shade: '#482A8A' },
  '#BE185D': { name: 'Rose', lightTint: '#FDC9D4', darkTint: '#6E3042', shade: '#7D103D' },
  '#2F7D32': { name: 'Green', lightTint: '#C2E4C1', darkTint: '#255426', shade: '#1F5221' },
  '#946200': { name: 'Ochre', lightTint: '#F1D4AE', darkTint: '#624000', shade: '#624100' },
  '#93329E': { name: 'Plum', lightTint: '#EDCCF0', darkTint: '#5F3563', shade: '#612168' },
};

export const parentColors = Object.keys(parentPalette) as [ParentColor, ParentColor, ...ParentColor[]];

export function getParentTint(color: ParentColor, colors: Colors): string {
  return parentPalette[color][colors.isDark ? 'darkTint' : 'lightTint'];
}

/** The night sky of the child's tonight card. White text keeps its contrast on both ends. */
export function getParentGradient(color: ParentColor): readonly [string, string] {
  return [parentPalette[color].shade, color];
}
