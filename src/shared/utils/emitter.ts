export interface Subscribable<Event> {
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (event: Event) => void): () => void;
}

export interface Emitter<Event> extends Subscribable<Event> {
  emit(event: Event): void;
}

/** Creates a synchronous source of one kind of event. State belongs in a zustand store instead. */
export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      listeners.forEach(listener => listener(event));
    },
  };
}
