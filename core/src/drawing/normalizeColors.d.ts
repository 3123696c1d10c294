declare module '@react-native/normalize-colors' {
  /** Returns a CSS colour as 0xRRGGBBAA, or null when it is not one. */
  function normalizeColor(color: string): number | null;
  export = normalizeColor;
}
