import { random } from 'es-toolkit';

// The simulation replaces Math.random with a seeded generator, and setTimeout with Jest's clock.

export function hasOccurred(probability: number) {
  return Math.random() < probability;
}

/** Returns a latency that is usually short and sometimes long enough to reorder messages. */
export function sampleLatencyMs() {
  return hasOccurred(0.1) ? random(500, 6_000) : random(5, 150);
}
