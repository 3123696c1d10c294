export interface Glyph {
  advanceWidth: number;
  /** SVG path data with one subpath per pen stroke. */
  path: string;
}

const BOWL_PATH = 'M8-9C5-11.5.5-8.5.5-3.5C.5 1.5 6 .5 8-9';
const ARCH_PATH = 'L.8 0C1.8-6 4-10.2 6.3-10C8.8-9.8 7.6-3 8.4 0';
const CUP_PATH = 'M1.2-10C.6-6 0 0 3 0C5.5 0 7.3-5 8-10';

/** A single-stroke lower-case alphabet with the baseline at y = 0, an x-height of 10 and ascenders of 18. */
export const GLYPHS: Record<string, Glyph> = {
  a: { advanceWidth: 10, path: `${BOWL_PATH}C7.6-5 7.6-1.5 9 0` },
  b: { advanceWidth: 9.5, path: 'M1.4-18L.8 0C1.5-7 4-10.2 6.5-10C10.5-9 8.5 1 1-.3' },
  c: { advanceWidth: 8.5, path: 'M7.3-9C4.5-11.5.5-8.5.5-4C.5.5 4.5.8 7.5-1.5' },
  d: { advanceWidth: 10, path: `${BOWL_PATH}M8.6-18C8-10 7.4-2.5 9 0` },
  e: { advanceWidth: 9, path: 'M.8-4.3C4-4.3 7.8-5.8 7.3-8.6C6.5-11.7.5-10 .5-4C.5.6 5 .8 8-1.4' },
  f: { advanceWidth: 8, path: 'M8.5-16.5C6-19.5 3.3-17.5 3.2-12L2.8 1.5M0-8.8L7-9.8' },
  g: { advanceWidth: 9.5, path: `${BOWL_PATH}C8-2 8.5 7.5 4 7.5C2.5 7.5 1.2 6.8.5 5.5` },
  h: { advanceWidth: 10, path: `M1.4-18${ARCH_PATH}` },
  i: { advanceWidth: 4, path: 'M1.5-10C1.2-6 1-2.5 1.7 0M1.6-15.2L1.9-14.7' },
  j: { advanceWidth: 5, path: 'M3-10C3-2 3.5 9-2 6.5M3-15.2L3.3-14.7' },
  k: { advanceWidth: 9, path: 'M1.4-18L.8 0M7.5-10.5Q4.5-6.8 1.5-5.2Q4.5-2 8 0' },
  l: { advanceWidth: 4.5, path: 'M1.8-18C1.2-11 .4-1 2.8 0' },
  m: {
    advanceWidth: 14.5,
    path: 'M1-10L.8 0C1.6-6 3.4-10.2 5.3-10C7.4-9.8 6.8-4 6.8-.5C7.6-6 9.4-10.2 11.2-10C13.4-9.8 12.4-3 13 0',
  },
  n: { advanceWidth: 10, path: `M1-10${ARCH_PATH}` },
  o: { advanceWidth: 9.5, path: 'M5-10C2-10 .5-7 .5-4.2C.5 1.5 8.2 1.5 8.2-5.5Q8.2-10.4 4-9.6' },
  p: { advanceWidth: 9.5, path: 'M1.2-10L.6 7.5M1.2-6Q3.3-10.3 6.3-10C10.5-9 8.5 1 1.2-.5' },
  q: { advanceWidth: 10, path: `${BOWL_PATH}L7.5 7.5` },
  r: { advanceWidth: 7.5, path: 'M1-10L.9 0C1.5-6 3.5-11 7-9.6' },
  s: { advanceWidth: 8.5, path: 'M7-9.2C4-11.3-1.5-8.3 3-5.6C10-2.5 5.5 1.8.3-.9' },
  t: { advanceWidth: 8, path: 'M3.6-16C3-9 1.4 2 6.6-.6M0-9.2L7.2-10' },
  u: { advanceWidth: 10, path: `${CUP_PATH}C7.6-5 7.6-1.5 9 0` },
  v: { advanceWidth: 9, path: 'M.5-10Q1.8-4 3.8 0Q6.5-4.5 8-10.3' },
  w: { advanceWidth: 13.5, path: 'M.5-10Q1-4 3 0L6.5-8Q7.5-3 9.4 0Q12-5 12.5-10.3' },
  x: { advanceWidth: 9, path: 'M.8-10Q4-4.5 7.8 0M7.8-10.2Q3.8-5.5.3 0' },
  y: { advanceWidth: 9.5, path: `${CUP_PATH}C8-2 8.5 7.5 4 7.5C2.5 7.5 1.2 6.8.5 5.5` },
  z: { advanceWidth: 9, path: 'M.8-9.6L7.5-10L.5 0L8-.4' },
  '!': { advanceWidth: 5, path: 'M3-18L2.4-5.5M2.2-.4L2.4.1' },
  '?': { advanceWidth: 10, path: 'M1.5-15C4-20.5 13-17 6.5-10.5Q4.3-8.5 4.3-5.5M4.2-.4L4.4.1' },
  ' ': { advanceWidth: 5, path: '' },
};
