import { useSyncExternalStore } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import type { AppUpdates } from '../../platform/updates/types.ts';
import { createObservable } from '../../session/observable.ts';

export type UpdateStatus = 'unchecked' | 'checking' | 'upToDate' | 'ready' | 'failed';

/** Shares one update check, and its result, among the screens and profiles of the running app. */
class UpdateMonitor {
  readonly status = createObservable<UpdateStatus>('unchecked');
  /** True once the user has closed the banner. Settings still offers the restart. */
  readonly isPostponed = createObservable(false);
  readonly #updates: AppUpdates;

  constructor(updates: AppUpdates) {
    this.#updates = updates;
  }

  readonly checkForUpdate = async (): Promise<void> => {
    if (!this.#updates.isEnabled || ['checking', 'ready'].includes(this.status.getValue())) {
      return;
    }
    this.status.setValue('checking');
    try {
      const isReady = await this.#updates.downloadUpdate();
      this.status.setValue(isReady ? 'ready' : 'upToDate');
    } catch {
      this.status.setValue('failed');
    }
  };
}

const monitors = new WeakMap<AppUpdates, UpdateMonitor>();

function getMonitor(updates: AppUpdates): UpdateMonitor {
  const monitor = monitors.get(updates) ?? new UpdateMonitor(updates);
  monitors.set(updates, monitor);
  return monitor;
}

export function useUpdateMonitor(): { status: UpdateStatus; checkForUpdate: () => Promise<void> } {
  const { status, checkForUpdate } = getMonitor(usePlatform().updates);
  return { status: useSyncExternalStore(status.subscribe, status.getValue), checkForUpdate };
}

export function useUpdateOffer(): { isOffered: boolean; postponeUpdate: () => void } {
  const { isPostponed } = getMonitor(usePlatform().updates);
  const { status } = useUpdateMonitor();
  const isHidden = useSyncExternalStore(isPostponed.subscribe, isPostponed.getValue);
  return {
    isOffered: status === 'ready' && !isHidden,
    postponeUpdate: () => isPostponed.setValue(true),
  };
}
