import { expect } from './fixtures.ts';

export function listIndexedDbKeys(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    return getResult(database.transaction('keyval').objectStore('keyval').getAllKeys());
  });
}

export function waitUntilCached(page, urlPattern) {
  return expect
    .poll(() => listIndexedDbKeys(page))
    .toContainEqual(expect.stringMatching(`/response/.*${urlPattern}`));
}

/** A reload aborts unfinished IndexedDB writes, and a read waits for all that began before it. */
export async function reloadAfterWrites(page) {
  await listIndexedDbKeys(page);
  await page.reload();
}
