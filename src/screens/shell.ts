import type { LinkItem } from '../narration/narration';

interface Question {
  title: string;
  message: string;
  action: string;
  cancel: string;
}

/** What the screens need from the phone around them. An entry point hands it in. */
export interface Shell {
  openLink: (link: LinkItem) => Promise<void>;
  openSettings: (page: 'app' | 'location') => Promise<void>;
  confirm: (question: Question) => Promise<boolean>;
  /** Returns a function that lets the screen sleep again. */
  keepAwake(): () => void;
  /** Returns a function that stops listening. */
  onFrontChange(listener: (isInFront: boolean) => void): () => void;
  /** Whether this build has a model whose maker receives usage metrics. */
  modelReportsUsage: boolean;
}
