import { ListenerSet } from './ListenerSet';

/** Holds a tap that has no listener yet, as the system holds the tap that launches the app. */
export class TapSource<Value> {
  private readonly listeners = new ListenerSet<Value>();
  private readonly launchTaps: Value[] = [];

  subscribe(listener: (value: Value) => void): () => void {
    this.launchTaps.splice(0).forEach((value) => listener(value));
    return this.listeners.subscribe(listener);
  }

  emit(value: Value): void {
    if (this.listeners.size === 0) this.launchTaps.push(value);
    else this.listeners.emit(value);
  }
}
