import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folders = [];

afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

export function temporaryFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'guide-test-'));
  folders.push(folder);
  return folder;
}
