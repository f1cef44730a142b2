import { addErrorTexts } from '../i18n/error-texts.ts';
import type { RequestFailure } from '../session/http-client.ts';
import type { ProfileStorage } from '../session/profile-storage.ts';

const STORAGE_FAILURE: RequestFailure = { status: 0, code: 'storage_unavailable' };

addErrorTexts<'storage_unavailable'>({
  storage_unavailable: {
    cs: 'Do zařízení se nepodařilo nic uložit. Uvolněte místo a zkuste to znovu.',
    sk: 'Do zariadenia sa nepodarilo nič uložiť. Uvoľnite miesto a skúste to znova.',
    en: 'Nothing could be saved on this device. Free up some space and try again.',
  },
});

/** Converts the value stored under `name` to the next version. */
export type Migration = (value: unknown, name: string) => unknown;

export interface VersionedRecords<Value> {
  readAll(): Promise<Record<string, Value>>;
  /** Rejects with a `RequestFailure`. */
  saveRecord(name: string, value: Value): Promise<void>;
  removeRecord(name: string): Promise<void>;
}

/**
 * Keeps each value in a storage record of its own, so that tabs never overwrite each other's. A
 * record's version is the number of `migrations` that existed when it was written.
 */
export function createVersionedRecords<Value>(
  storage: ProfileStorage,
  migrations: Migration[],
): VersionedRecords<Value> {
  const currentVersion = migrations.length;
  return {
    async readAll() {
      const valuesByName: Record<string, Value> = {};
      for (const [name, json] of await storage.listItems()) {
        const { version, value } = JSON.parse(json) as { version: number; value: unknown };
        // A record of a newer build stays in storage for that build.
        if (version <= currentVersion) {
          valuesByName[name] = migrations
            .slice(version)
            .reduce((result, migrate) => migrate(result, name), value) as Value;
        }
      }
      return valuesByName;
    },
    async saveRecord(name, value) {
      try {
        await storage.setItem(name, JSON.stringify({ version: currentVersion, value }));
      } catch {
        throw STORAGE_FAILURE;
      }
    },
    removeRecord: (name) => storage.removeItems([name]),
  };
}
