import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { PrivateFolder } from '../../modules/private-folder';
import type { DeleteSql, OpenSql } from '../storage/sql';

// History is a location trail, and expo-sqlite's own folder is backed up.
export const openSql: OpenSql = async (fileName) =>
  openDatabaseAsync(fileName, {}, await PrivateFolder.prepare());

export const deleteSql: DeleteSql = async (fileName) =>
  deleteDatabaseAsync(fileName, await PrivateFolder.prepare());
