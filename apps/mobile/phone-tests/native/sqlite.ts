// Follows SQLiteModule.swift and SQLiteModule.kt of expo-sqlite.
import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Platform } from 'react-native';

const FOLDER = join(tmpdir(), `phone-${randomUUID()}`);
const connections = new Set<Sqlite.Database>();

export const sqlite = {
  file: join(FOLDER, 'mail.db'),
  /** Calls that went from JavaScript to native code. */
  crossings: 0,
  /** What killing the app does. */
  dropConnections() {
    for (const connection of connections) connection.close();
    connections.clear();
  },
  /** What uninstalling does. */
  reset() {
    sqlite.dropConnections();
    rmSync(FOLDER, { recursive: true, force: true });
  },
};

async function cross(work) {
  sqlite.crossings += 1;
  try {
    return work();
  } catch (error) {
    throw new Error(`Calling the function has failed\n→ Caused by: ${error.message}`);
  }
}

/** Android binds whole numbers as integers. iOS, like better-sqlite3, binds them as reals. */
const bindable = (value) =>
  Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value) : value;

class NativeStatement {
  statement;
  rows = [];
  failure;

  runAsync(_database, params) {
    return cross(() => {
      const values = Object.values(params).map(bindable);
      this.rows = [];
      this.failure = undefined;
      try {
        if (this.statement.reader) this.rows = this.statement.raw().all(...values);
        else this.statement.run(...values);
      } catch (error) {
        throw (this.failure = error);
      }
      return { firstRowValues: this.rows.shift() ?? [] };
    });
  }

  getAllAsync() {
    return cross(() => this.rows.splice(0));
  }

  getColumnNamesAsync() {
    return cross(() => this.statement.columns().map((column) => column.name));
  }

  finalizeAsync(database) {
    return cross(() => {
      if (!database.unfinalized.delete(this)) throw new Error('Access to closed resource');
      this.statement = undefined;
      if (this.failure) throw this.failure;
    });
  }
}

class NativeDatabase {
  unfinalized = new Set();
  connection;

  constructor(path) {
    this.connection = new Sqlite(path);
    // Its own default is on, unlike SQLite's.
    this.connection.pragma('foreign_keys = OFF');
    connections.add(this.connection);
  }

  async initAsync() {}

  execAsync(script) {
    return cross(() => void this.connection.exec(script));
  }

  prepareAsync(statement, sql) {
    return cross(() => {
      statement.statement = this.connection.prepare(sql);
      this.unfinalized.add(statement);
    });
  }

  closeAsync() {
    return cross(() => {
      if (this.unfinalized.size > 0)
        throw new Error('unable to close due to unfinalized statements');
      this.connection.close();
    });
  }
}

export const ExpoSQLite = {
  defaultDatabaseDirectory: FOLDER,
  ensureDatabasePathExistsAsync: async (path) => void mkdirSync(dirname(path), { recursive: true }),
  deleteDatabaseAsync: async (path) => rmSync(path),
  NativeDatabase,
  NativeStatement,
};
