import { version } from '../../package.json';

/** Wikipedia refuses Android's default agent, and allows more to one that names a contact. */
export function userAgent(publisherContact: string | undefined): string {
  const app = `DrivingAudioGuide/${version}`;
  return publisherContact ? `${app} (${publisherContact})` : app;
}
