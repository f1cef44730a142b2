import type { AppUpdates } from './types.ts';

const SERVICE_WORKER_URL = '/service-worker.js';

function waitForEvent(target: EventTarget, type: string): Promise<unknown> {
  return new Promise((resolve) => target.addEventListener(type, resolve, { once: true }));
}

async function waitUntilInstalled(worker: ServiceWorker): Promise<void> {
  await waitForEvent(worker, 'statechange');
  if (worker.state === 'redundant') {
    throw new Error(`Service worker ${worker.scriptURL} failed to install`);
  }
}

/** Registers the service worker, which serves the app offline and holds the next version. */
export function createBrowserUpdates(): AppUpdates {
  // The build writes this tag together with the service worker. The dev server has neither.
  const version = document.querySelector<HTMLMetaElement>('meta[name=app-version]')?.content ?? '';
  const isEnabled = version !== '' && 'serviceWorker' in navigator;
  /** True once another tab has applied an update, which leaves this one running old code. */
  let isPageOutdated = false;

  if (isEnabled) {
    let hadController = navigator.serviceWorker.controller !== null;
    navigator.serviceWorker.addEventListener('controllerchange', () => {
      isPageOutdated = hadController;
      hadController = true;
    });
    // A failed registration is repeated by the next `downloadUpdate`.
    navigator.serviceWorker.register(SERVICE_WORKER_URL).catch(() => {});
  }

  return {
    version,
    isEnabled,
    async downloadUpdate() {
      const registration = await navigator.serviceWorker.register(SERVICE_WORKER_URL);
      if (!registration.waiting) {
        await registration.update();
      }
      // The first installation also passes through "waiting", with nothing to replace.
      const isFirstInstallation = registration.active === null;
      if (registration.installing) {
        await waitUntilInstalled(registration.installing);
      }
      return isPageOutdated || (registration.waiting !== null && !isFirstInstallation);
    },
    async applyUpdate() {
      const waitingWorker = (await navigator.serviceWorker.getRegistration())?.waiting;
      if (waitingWorker) {
        waitingWorker.postMessage({ type: 'SKIP_WAITING' });
        await waitForEvent(waitingWorker, 'statechange');
      }
      window.location.reload();
    },
  };
}
