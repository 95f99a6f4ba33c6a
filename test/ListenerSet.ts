export class ListenerSet<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  get size(): number {
    return this.listeners.size;
  }

  subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: Value): void {
    this.listeners.forEach((listener) => listener(value));
  }
}
