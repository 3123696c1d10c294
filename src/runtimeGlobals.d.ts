/** Hermes provides TextEncoder, but React Native's type definitions omit it. */
declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

/** React Native provides this monotonic clock, but its type definitions omit it. */
declare const performance: { now(): number };
