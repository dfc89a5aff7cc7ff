import { makeAutoObservable, observableRef } from 'mobx';
import type { Language } from '../languages/language';

export type Notice =
  | { kind: 'saveFailed' | 'clearFailed' | 'audioBusy' | 'linkFailed' }
  | { kind: 'stoppedParked' | 'stoppedNoLocation' }
  | { kind: 'noVoice'; language: Language };

/** What went wrong and the user has not yet dismissed, newest first, one of each kind. */
export class Notices {
  all: readonly Notice[] = [];

  constructor() {
    makeAutoObservable(this, { all: observableRef });
  }

  show(notice: Notice): void {
    this.dismiss(notice.kind);
    this.all = [notice, ...this.all];
  }

  dismiss(...kinds: Notice['kind'][]): void {
    this.all = this.all.filter(({ kind }) => !kinds.includes(kind));
  }
}
