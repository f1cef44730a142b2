import { ThreadStore } from './thread-store.ts';

const PAGE_SIZE = 3;

function buildMessage(number) {
  return {
    id: `id-${number}`,
    senderId: 'sender',
    senderName: 'Eva',
    body: String(number),
    createdAt: new Date(number).toISOString(),
  };
}

/** Returns a store that has loaded message 1 of a conversation that now has nine. */
async function createOutdatedStore() {
  const stored = [1, 2, 3, 4, 5, 6, 7, 8, 9].map(buildMessage);
  const store = new ThreadStore(async ({ after }) => {
    const newer = stored.filter(({ createdAt }) => createdAt > after);
    return { messages: newer.slice(0, PAGE_SIZE), hasMore: newer.length > PAGE_SIZE };
  });
  await store.applyLatestPage({ messages: [buildMessage(1)], hasMore: false });
  return store;
}

const joinBodies = (store) =>
  store.state
    .getValue()
    .messages.map(({ body }) => body)
    .join('');

test('a live message does not move the cursor past a gap', async () => {
  const store = await createOutdatedStore();
  store.addLiveMessage(buildMessage(8));
  await store.fetchMissedMessages();
  expect(joinBodies(store)).toBe('123456789');
});

test('the gap between a saved page and the latest one is fetched', async () => {
  const store = await createOutdatedStore();
  await store.applyLatestPage({ messages: [7, 8, 9].map(buildMessage), hasMore: true });
  expect(joinBodies(store)).toBe('123456789');
});

test('a message that a fresh page no longer holds disappears', async () => {
  const store = await createOutdatedStore();
  store.addLiveMessage(buildMessage(2));
  await store.applyLatestPage({ messages: [1, 3].map(buildMessage), hasMore: false });
  expect(joinBodies(store)).toBe('13');
});
