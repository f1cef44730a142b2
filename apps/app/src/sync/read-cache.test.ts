import { getProfile } from '@sis/contract/profile';
import { listNotes } from '../../test/note-routes.ts';
import { createMemoryStorage } from '../../test/test-platform.ts';
import { createProfileStorage } from '../session/profile-storage.ts';
import { ReadCache } from './read-cache.ts';
import { createReadCall } from './read-call.ts';

const PAGE_COUNT = 40;
const createPageCall = (page) => createReadCall(listNotes, { page });

let storage;
let cache;

beforeEach(() => {
  storage = createMemoryStorage();
  const { signal } = new AbortController();
  cache = new ReadCache(createProfileStorage(storage, 'cache', 'profile', signal));
});

function saveResponse(call, response) {
  return cache.beginUpdate(call)(response);
}

async function overfillCache() {
  for (let page = 1; page <= PAGE_COUNT; page++) {
    await saveResponse(createPageCall(page), { body: 'x'.repeat(100_000), fetchedAt: page });
  }
}

test('the oldest responses are evicted at the size limit', async () => {
  await overfillCache();

  const items = await storage.multiGet(await storage.getAllKeys());
  expect(items.flat().join('').length).toBeLessThan(2_000_000);
  expect(await cache.readResponse(createPageCall(1))).toBeNull();
  expect(await cache.readResponse(createPageCall(PAGE_COUNT))).not.toBeNull();
});

test('the profile is never evicted', async () => {
  const call = createReadCall(getProfile, {});
  await saveResponse(call, { body: 'profile', fetchedAt: 0 });

  await overfillCache();

  expect(await cache.readResponse(call)).toEqual({ body: 'profile', fetchedAt: 0 });
});

test('a response that cannot be saved removes its outdated predecessor', async () => {
  await saveResponse(createPageCall(1), { body: 'outdated', fetchedAt: 1 });
  storage.setItem = () => Promise.reject(new Error('quota exceeded'));

  await saveResponse(createPageCall(1), { body: 'fresh', fetchedAt: 2 });

  expect(await cache.readResponse(createPageCall(1))).toBeNull();
});

test('a slow response does not replace the response to a later request', async () => {
  const saveSlowResponse = cache.beginUpdate(createPageCall(1));
  await saveResponse(createPageCall(1), { body: 'fresh', fetchedAt: 1 });

  await saveSlowResponse({ body: 'outdated', fetchedAt: 2 });

  expect(await cache.readResponse(createPageCall(1))).toMatchObject({ body: 'fresh' });
});
