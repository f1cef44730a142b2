/** Context options of a device on which notifications are allowed. */
export const NOTIFICATIONS_ALLOWED = { permissions: ['notifications'] };

/** Records the notifications that the page raises from now on, until it is reloaded. */
export function recordSystemNotifications(page) {
  return page.evaluate(() => {
    window.raisedNotifications = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.raisedNotifications.push(this);
      }
    };
  });
}

export function listSystemNotifications(page) {
  return page.evaluate(() =>
    window.raisedNotifications.map(({ title, body }) => ({ title, body })),
  );
}

export function tapSystemNotification(page, title) {
  return page.evaluate((expectedTitle) => {
    const notification = window.raisedNotifications.find(
      (raised) => raised.title === expectedTitle,
    );
    notification.dispatchEvent(new Event('click'));
  }, title);
}

/** Playwright keeps every page visible, so this overrides what the page is told. */
export function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
