import { observable, runInAction } from 'mobx';
import type { History } from '../magazine/History';
import type { Script } from '../narration/narration';
import type { Notices } from '../notices/Notices';
import type { LocationListener } from '../places/location';
import type { DiskCache } from '../storage/DiskCache';
import { Drive, type DriveParts, type GuideStatus } from './Drive';
import { Follower } from './Follower';

interface Parts extends DriveParts {
  history: History;
  cache: DiskCache;
  notices: Notices;
}

/** The driver's controls. */
export class Guide {
  private readonly drive = observable.box<Drive | null>(null, { deep: false });
  private readonly follower: Follower;
  private isWatched = false;

  private readonly listener: LocationListener = {
    onFixes: (fixes) => {
      this.parts.deadlines.endOverdue();
      return this.follower.follow(fixes, this.drive.get());
    },
    onError: () => this.syncLocation(),
  };

  constructor(private readonly parts: Parts) {
    this.follower = new Follower(parts);
  }

  get status(): GuideStatus {
    return this.drive.get()?.status ?? 'idle';
  }

  get isPreparing(): boolean {
    return this.parts.townCheck.isPreparing || this.parts.drafts.isWriting;
  }

  get speaking(): Script | null {
    return this.parts.storyteller.speaking;
  }

  async start(): Promise<void> {
    if (this.status !== 'idle') return;
    const drive = new Drive(this.parts, () => void this.stopBecause('stoppedParked'));
    runInAction(() => this.drive.set(drive));
    this.parts.notices.dismiss('stoppedParked', 'stoppedNoLocation');

    await this.syncLocation();
    await drive.greet();
  }

  stop(): Promise<void> {
    this.drive.get()?.setStatus('idle');
    runInAction(() => this.drive.set(null));
    this.hush();
    return this.syncLocation();
  }

  pause(): void {
    this.drive.get()?.setStatus('paused');
    this.hush();
  }

  resume(): void {
    this.drive.get()?.setStatus('guiding');
  }

  async checkThisTown(): Promise<void> {
    const { townCheck } = this.parts;
    if (townCheck.isPreparing) return;
    this.hush();
    await townCheck.run((town) => this.drive.get()?.announcer.noteTold(town));
  }

  async replay(): Promise<void> {
    const { latest } = this.parts.history;
    if (latest) await this.play(latest);
  }

  play(script: Script): Promise<void> {
    this.hush();
    return this.parts.storyteller.tell({ line: script }, 'manual');
  }

  /** Cancels whatever is being written or spoken. */
  hush(): void {
    this.parts.townCheck.stopPreparing();
    this.parts.drafts.discard();
    this.parts.storyteller.cancel();
  }

  async clearHistory(): Promise<void> {
    const { fetchAhead, history, cache, notices } = this.parts;
    this.hush();
    fetchAhead.cancel();
    // The cache goes first: on a full disk, that makes the room that erasing History needs.
    await cache
      .clear()
      .finally(() => history.clear())
      .catch(() => notices.show({ kind: 'clearFailed' }));
  }

  /** While Guide is on screen it follows the position, guiding or not. */
  setWatched(isWatched: boolean): Promise<void> {
    this.isWatched = isWatched;
    return this.syncLocation();
  }

  async askForLocation(): Promise<void> {
    await this.parts.location.askPermissions();
    await this.syncLocation();
  }

  /** The phone owns the permissions, so this also runs each time the user returns to the app. */
  async syncLocation(): Promise<void> {
    const drive = this.drive.get();
    const idleScope = this.isWatched ? 'foreground' : null;
    const isRunning = await this.parts.location.run(
      drive ? 'background' : idleScope,
      this.listener,
    );
    if (isRunning) return;

    this.follower.forget();
    if (drive && drive.status !== 'idle') await this.stopBecause('stoppedNoLocation');
  }

  private stopBecause(kind: 'stoppedParked' | 'stoppedNoLocation'): Promise<void> {
    this.parts.notices.show({ kind });
    return this.stop();
  }
}
