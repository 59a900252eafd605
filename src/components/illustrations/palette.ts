/** Artwork colors. They are the same in the light and dark themes. */
export const palette = {
  furLight: '#B98E6E',
  fur: '#A5795B',
  furDark: '#8A6249',
  furDarkest: '#7C5740',
  belly: '#C9A383',
  face: '#F8EBD9',
  cheek: '#F3B5A3',
  tongue: '#D9776A',
  outline: '#3B2A22',
  white: '#FFFFFF',
  star: '#F2B84B',
  starDot: '#FCEFD2',
  coral: '#EBA79D',
  sage: '#6FAE93',
  sky: '#8AB4DE',
  lavender: '#948FE0',
} as const;
