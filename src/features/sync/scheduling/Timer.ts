/** A timeout that runs one callback. Starting it again replaces the pending run. */
export class Timer {
  private timeoutId: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly onTimeout: () => void) {}

  isPending(): boolean {
    return this.timeoutId !== null;
  }

  start(delayMs: number): void {
    this.cancel();
    this.timeoutId = setTimeout(() => {
      this.timeoutId = null;
      this.onTimeout();
    }, delayMs);
  }

  cancel(): void {
    if (this.timeoutId !== null) {
      clearTimeout(this.timeoutId);
      this.timeoutId = null;
    }
  }
}
