import { createRxDatabase, type RxCollection } from 'rxdb/plugins/core';
import type { StoredNarration } from '../magazine/History';
import type { CustomPersona } from '../personas/persona';
import type { StoredSettings } from '../settings/Settings';
import { Mirror } from './Mirror';
import { narrationSchema, personaSchema, settingsSchema } from './schemas';
import type { OpenSql } from './sql';
import { sqliteStorage } from './sqliteStorage';

export const DATABASE_FILE = 'guide.db';

interface Collections {
  settings: RxCollection<StoredSettings>;
  personas: RxCollection<CustomPersona>;
  narrations: RxCollection<StoredNarration>;
}

/** Rejects where the file cannot be read, and leaves it as it is. */
export async function openDatabase(openSql: OpenSql, sha256: (text: string) => Promise<string>) {
  const sql = await openSql(DATABASE_FILE);
  let closeRxdb: (() => Promise<unknown>) | undefined;
  const close = async () => {
    await closeRxdb?.();
    await sql.closeAsync();
  };

  try {
    // Without this, SQLite leaves deleted text readable in the file.
    await sql.execAsync('PRAGMA secure_delete = ON');
    const rxdb = await createRxDatabase<Collections>({
      name: 'guide',
      storage: sqliteStorage(sql),
      multiInstance: false,
      eventReduce: true,
      // Hermes has no `crypto`. Only attachments, which we don't use, are hashed as bytes.
      hashFunction: (text) => sha256(text as string),
    });
    closeRxdb = () => rxdb.close();
    await rxdb.addCollections({
      settings: { schema: settingsSchema },
      personas: { schema: personaSchema },
      narrations: { schema: narrationSchema },
    });
    return {
      settings: await Mirror.of(rxdb.settings.find()),
      personas: await Mirror.of(rxdb.personas.find({ sort: [{ createdAt: 'asc' }] })),
      narrations: await Mirror.of(rxdb.narrations.find({ sort: [{ sequence: 'desc' }] })),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
