import { createStore } from 'zustand';

/** An observable map whose values are removed `timeoutMs` after their last update. */
export class ExpiringRecords<Value> {
  readonly state = createStore<ReadonlyMap<string, Value>>(() => new Map());

  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly timeoutMs: number,
    private readonly maxCount: number,
  ) {}

  getValue(key: string): Value | undefined {
    return this.state.getState().get(key);
  }

  /** Above `maxCount` values, removes the one that was added first. */
  setValue(key: string, value: Value): void {
    const values = new Map(this.state.getState()).set(key, value);
    clearTimeout(this.timers.get(key));
    this.timers.set(
      key,
      setTimeout(() => this.removeValue(key), this.timeoutMs),
    );
    this.state.setState(values, true);
    if (values.size > this.maxCount) {
      const [oldestKey] = values.keys();
      this.removeValue(oldestKey);
    }
  }

  removeValue(key: string): void {
    const values = new Map(this.state.getState());
    if (values.delete(key)) {
      clearTimeout(this.timers.get(key));
      this.timers.delete(key);
      this.state.setState(values, true);
    }
  }

  removeWhere(isMatch: (value: Value) => boolean): void {
    for (const [key, value] of this.state.getState()) {
      if (isMatch(value)) {
        this.removeValue(key);
      }
    }
  }
}
