/** `lineHeight` is a ratio of `fontSize`. */
export const TEXT_STYLES = {
  hero: { face: 'figure', fontSize: 64, lineHeight: 1.15 },
  figureLarge: { face: 'figure', fontSize: 42, lineHeight: 1.2 },
  figure: { face: 'figure', fontSize: 24, lineHeight: 1.25 },
  title: { face: 'title', fontSize: 28, lineHeight: 1.25 },
  subtitle: { face: 'title', fontSize: 20, lineHeight: 1.3 },
  heading: { face: 'bold', fontSize: 17, lineHeight: 1.35 },
  strong: { face: 'bold', fontSize: 15, lineHeight: 1.4 },
  body: { face: 'regular', fontSize: 15, lineHeight: 1.45 },
  detailStrong: { face: 'bold', fontSize: 13, lineHeight: 1.4 },
  detailMedium: { face: 'medium', fontSize: 13, lineHeight: 1.4 },
  detail: { face: 'regular', fontSize: 13, lineHeight: 1.4 },
  labelStrong: { face: 'bold', fontSize: 12, lineHeight: 1.35 },
  label: { face: 'medium', fontSize: 12, lineHeight: 1.35 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/**
 * The bundled fonts have no Japanese glyphs, and a fallback glyph does not reliably take their
 * weight. Japanese text therefore uses the system font, and only figures keep Fraunces.
 */
export const FONT_FACES = {
  en: {
    regular: { fontFamily: 'body' },
    medium: { fontFamily: 'medium' },
    bold: { fontFamily: 'bold' },
    title: { fontFamily: 'display' },
    figure: { fontFamily: 'display' },
  },
  ja: {
    regular: { fontFamily: 'system' },
    medium: { fontFamily: 'system', fontWeight: '500' },
    bold: { fontFamily: 'system', fontWeight: '700' },
    title: { fontFamily: 'system', fontWeight: '700' },
    figure: { fontFamily: 'display' },
  },
} as const;
