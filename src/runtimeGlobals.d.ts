// Globals that Hermes and React Native provide, but that React Native's type definitions omit.

declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

declare const performance: { now(): number };

declare function queueMicrotask(callback: () => void): void;
