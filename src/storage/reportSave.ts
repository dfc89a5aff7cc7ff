import type { Notices } from '../notices/Notices';

/** Whether the write succeeded. A failure, such as a full disk, becomes a notice. */
export async function reportSave(write: Promise<void>, notices: Notices): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    notices.show({ kind: 'saveFailed' });
    return false;
  }
}
