import type { Shell } from '../../src/screens/shell';

export class FakeShell implements Shell {
  modelReportsUsage = false;
  isKeptAwake = false;
  private readonly listeners = new Set<(isInFront: boolean) => void>();

  constructor(
    readonly openLink: Shell['openLink'],
    readonly openSettings: Shell['openSettings'],
    readonly confirm: Shell['confirm'],
  ) {}

  keepAwake() {
    this.isKeptAwake = true;
    return () => void (this.isKeptAwake = false);
  }

  onFrontChange(listener: (isInFront: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setInFront(isInFront: boolean): void {
    this.listeners.forEach((listener) => listener(isInFront));
  }
}
