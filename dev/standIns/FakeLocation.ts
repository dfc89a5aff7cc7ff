import type {
  Fix,
  LocationAccess,
  LocationListener,
  LocationScope,
  LocationSource,
} from '../../src/places/location';

export class FakeLocation implements LocationSource {
  access: LocationAccess = {
    permission: 'background',
    canAskAgain: true,
    isPrecise: true,
    isSwitchedOn: true,
  };
  /** The prompts that the user says yes to. */
  grants: LocationScope[] = ['foreground', 'background'];
  readonly prompts: LocationScope[] = [];
  running: LocationScope | null = null;
  private listener: LocationListener | null = null;

  async readAccess() {
    return this.access;
  }

  async askPermission(scope: LocationScope) {
    this.prompts.push(scope);
    const answer = this.grants.includes(scope) ? { permission: scope } : { canAskAgain: false };
    this.access = { ...this.access, ...answer };
  }

  async start(scope: LocationScope, listener: LocationListener) {
    this.running = scope;
    this.listener = listener;
  }

  async stop() {
    this.running = null;
    this.listener = null;
  }

  /** Does not wait for the app to finish with the fix, because the phone does not. */
  deliver(fix: Fix): void {
    void this.listener?.onFixes([fix]);
  }
}
