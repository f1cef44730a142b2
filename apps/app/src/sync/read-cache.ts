import { getProfile } from '@sis/contract/profile';
import type { ProfileStorage } from '../session/profile-storage.ts';
import { createReadCall, getCacheKey, type ReadCall } from './read-call.ts';

/** In characters of JSON, for each profile. Two profiles fit a browser's `sessionStorage`. */
const MAX_CACHE_SIZE = 2_000_000;
const MAX_ENTRY_SIZE = MAX_CACHE_SIZE / 2;
/** A smaller entry counts as this size, which bounds the number of entries. */
const MIN_ENTRY_SIZE = 2000;
const SIZE_BETWEEN_EVICTIONS = MAX_CACHE_SIZE / 10;

// Eviction reads only the small metadata records.
const RESPONSE_PREFIX = 'response/';
const METADATA_PREFIX = 'metadata/';

export interface CachedResponse {
  body: unknown;
  /** Epoch milliseconds by the device's clock. */
  fetchedAt: number;
}

interface EntryMetadata {
  key: string;
  size: number;
  fetchedAt: number;
}

/** The last response of each GET of one profile. It is disposable, so no method rejects. */
export class ReadCache {
  readonly #storage: ProfileStorage;
  readonly #lastRequestNumberByKey = new Map<string, number>();
  #requestCount = 0;
  #sizeSinceEviction = SIZE_BETWEEN_EVICTIONS;

  constructor(storage: ProfileStorage) {
    this.#storage = storage;
  }

  async readResponse(call: ReadCall): Promise<CachedResponse | null> {
    try {
      const json = await this.#storage.getItem(RESPONSE_PREFIX + getCacheKey(call));
      return json === null ? null : JSON.parse(json);
    } catch {
      return null;
    }
  }

  /**
   * Call it before requesting `call`. The returned function saves the response, or with null deletes
   * the saved one, unless a later request has been answered first.
   */
  beginUpdate(call: ReadCall): (response: CachedResponse | null) => Promise<void> {
    const key = getCacheKey(call);
    const requestNumber = ++this.#requestCount;
    return async (response) => {
      if (requestNumber > (this.#lastRequestNumberByKey.get(key) ?? 0)) {
        this.#lastRequestNumberByKey.set(key, requestNumber);
        await (response ? this.#saveEntry(key, response) : this.#removeEntries([key]));
      }
    };
  }

  async #saveEntry(key: string, response: CachedResponse): Promise<void> {
    const json = JSON.stringify(response);
    const size = Math.max(json.length, MIN_ENTRY_SIZE);
    if (size > MAX_ENTRY_SIZE) {
      await this.#removeEntries([key]);
      return;
    }
    const metadata: EntryMetadata = { key, size, fetchedAt: response.fetchedAt };
    try {
      await Promise.all([
        this.#storage.setItem(METADATA_PREFIX + key, JSON.stringify(metadata)),
        this.#storage.setItem(RESPONSE_PREFIX + key, json),
      ]);
      this.#sizeSinceEviction += size;
      if (this.#sizeSinceEviction >= SIZE_BETWEEN_EVICTIONS) {
        this.#sizeSinceEviction = 0;
        await this.#evictOldestEntries();
      }
    } catch {
      // The previous response is outdated now and must not be served in place of this one.
      await this.#removeEntries([key]);
    }
  }

  async #evictOldestEntries(): Promise<void> {
    // The app cannot open offline without the profile.
    const pinnedKey = getCacheKey(createReadCall(getProfile, {}));
    const newestFirst = (await this.#storage.listItems(METADATA_PREFIX))
      .map(([, json]) => JSON.parse(json) as EntryMetadata)
      .sort((first, second) => second.fetchedAt - first.fetchedAt);

    const evictedKeys: string[] = [];
    let totalSize = 0;
    for (const { key, size } of newestFirst) {
      totalSize += size;
      if (totalSize > MAX_CACHE_SIZE - SIZE_BETWEEN_EVICTIONS && key !== pinnedKey) {
        evictedKeys.push(key);
      }
    }
    await this.#removeEntries(evictedKeys);
  }

  #removeEntries(keys: string[]): Promise<void> {
    const names = keys.flatMap((key) => [RESPONSE_PREFIX + key, METADATA_PREFIX + key]);
    return this.#storage.removeItems(names).catch(() => {});
  }
}
