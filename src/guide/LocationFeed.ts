import { makeObservable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';
import type {
  LocationAccess,
  LocationListener,
  LocationScope,
  LocationSource,
} from '../places/location';

export type LocationProblem = 'noPermission' | 'switchedOff' | 'approximate' | 'foregroundOnly';

/** Runs the location updates that are wanted, as far as the phone allows them. */
export class LocationFeed {
  private running: LocationScope | null = null;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly source: LocationSource,
    public access: LocationAccess,
  ) {
    makeObservable(this, { access: observableRef });
  }

  /** The first thing for the user to put right. */
  get problem(): LocationProblem | null {
    const { permission, isSwitchedOn, isPrecise } = this.access;
    // With location switched off, iOS reports every app's permission as denied.
    if (!isSwitchedOn) return 'switchedOff';
    if (permission === 'none') return 'noPermission';
    if (!isPrecise) return 'approximate';
    return permission === 'foreground' ? 'foregroundOnly' : null;
  }

  get canLocate(): boolean {
    return this.problem === null || this.problem === 'foregroundOnly';
  }

  /** Shows the phone's prompts: foreground first, then background. */
  async askPermissions(): Promise<void> {
    if (this.access.permission === 'none') await this.ask('foreground');
    if (this.access.permission === 'foreground') await this.ask('background');
  }

  /** Reads the permissions afresh. Resolves to whether updates are now running. */
  run(wanted: LocationScope | null, listener: LocationListener): Promise<boolean> {
    return this.inTurn(async () => {
      await this.readAccess();
      const scope = this.allowed(wanted);
      if (scope !== this.running) {
        this.running = null;
        await this.source.stop();
        if (scope) await this.source.start(scope, listener);
        this.running = scope;
      }
      return this.running !== null;
    }).catch(() => false);
  }

  private allowed(wanted: LocationScope | null): LocationScope | null {
    if (!wanted || !this.canLocate) return null;
    return this.access.permission === 'background' ? wanted : 'foreground';
  }

  private async ask(scope: LocationScope): Promise<void> {
    // A prompt that cannot be shown counts as refused.
    await this.source.askPermission(scope).catch(() => {});
    await this.readAccess();
  }

  private async readAccess(): Promise<void> {
    // A failed read must not keep Stop from turning location off.
    const access = await this.source.readAccess().catch(() => this.access);
    runInAction(() => (this.access = access));
  }
}
