/** A rate limit that starts with one second of tokens and saves unused ones up to `capacity`. */
export class TokenBucket {
  private tokenCount: number;
  private refilledAtMs = performance.now();

  constructor(
    private readonly tokensPerSecond: number,
    private readonly capacity: number,
  ) {
    this.tokenCount = tokensPerSecond;
  }

  /** Returns false, and takes none, when there are fewer than `count` tokens. */
  takeTokens(count: number): boolean {
    const nowMs = performance.now();
    const refillCount = ((nowMs - this.refilledAtMs) / 1000) * this.tokensPerSecond;
    this.tokenCount = Math.min(this.tokenCount + refillCount, this.capacity);
    this.refilledAtMs = nowMs;
    if (this.tokenCount < count) {
      return false;
    }
    this.tokenCount -= count;
    return true;
  }
}
