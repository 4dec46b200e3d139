import type { Cancel } from './ports.ts';

export class Signal<Value = void> {
  readonly #listeners = new Set<(value: Value) => void>();

  readonly listen = (listener: (value: Value) => void): Cancel => {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  };

  emit(value: Value): void {
    for (const listener of [...this.#listeners]) listener(value);
  }
}
