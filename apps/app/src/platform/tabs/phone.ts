import type { Tabs } from './types.ts';

/** A phone runs one copy of the app, so locks are local and messages have no receiver. */
export function createPhoneTabs(): Tabs {
  const lastTaskByLockName = new Map<string, Promise<unknown>>();
  return {
    runExclusive(lockName, task) {
      const previousTask = lastTaskByLockName.get(lockName) ?? Promise.resolve();
      const result = previousTask.then(task, task);
      lastTaskByLockName.set(lockName, result);
      return result;
    },
    broadcast() {},
    subscribe: () => () => {},
  };
}
