export const NOTE_COLORS = {
  yellow: '#FFE588',
  orange: '#FFCB9A',
  pink: '#FFC2D6',
  purple: '#DACCFF',
  blue: '#B7DEFF',
  green: '#BDEDC0',
};

/** Items store these values. Dark mode maps them to DARK_INK_COLORS when drawing. */
export const INK_COLORS = {
  black: '#1B2028',
  grey: '#6B7482',
  red: '#DE3238',
  orange: '#D06400',
  green: '#12894F',
  blue: '#1F6BEA',
  purple: '#7C48E4',
  pink: '#D5308A',
};

export const DARK_INK_COLORS: typeof INK_COLORS = {
  black: '#EEF2F7',
  grey: '#9CA6B4',
  red: '#FF7A76',
  orange: '#FFA94D',
  green: '#56D392',
  blue: '#6FADFF',
  purple: '#B79AFF',
  pink: '#FF86C4',
};

export const CURSOR_COLORS = {
  purple: '#7440DB',
  orange: '#C04A08',
  teal: '#087A76',
  pink: '#C42677',
  green: '#2E7A22',
  indigo: '#4350CE',
  brown: '#8A5A24',
  slate: '#4E6584',
};

export const NOTE_TEXT_COLOR = '#1B2028';
export const NOTE_AUTHOR_COLOR = '#474D57';
export const HIGHLIGHTER_COLOR = '#FFC800';
export const HIGHLIGHTER_OPACITY = 0.35;
export const LASER_COLOR = '#FF2E3B';
