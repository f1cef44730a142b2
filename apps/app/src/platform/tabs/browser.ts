import type { TabMessage, Tabs } from './types.ts';

const channel = new BroadcastChannel('tabs');

export const browserTabs: Tabs = {
  runExclusive: async (lockName, task) => navigator.locks.request(lockName, task),
  broadcast: (message) => channel.postMessage(message),
  subscribe(listener) {
    const handleMessage = (event: MessageEvent<TabMessage>): void => listener(event.data);
    channel.addEventListener('message', handleMessage);
    return () => channel.removeEventListener('message', handleMessage);
  },
};
