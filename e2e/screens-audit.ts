import { expect } from './fixtures.ts';
import { injectAxe } from './screens-axe.ts';

const LOAD_TIMEOUT_MS = 60_000;

/** A placeholder, a camelCase or snake_case key, or a JavaScript value that was turned into text. */
const RAW_TEXT_PATTERN =
  /\{\{.*?\}\}|(?<![\p{L}.])[a-z]{2,}(?:[A-Z][a-z]+|_[a-z]+)+\b|\b(?:undefined|null|NaN)\b|\[object /gu;

async function listRawTexts(page) {
  const text: string = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map((node) => node.ariaLabel);
    return [document.title, document.body.innerText, ...labels].join('\n');
  });
  return [...new Set(text.match(RAW_TEXT_PATTERN))].map((match) => `raw text: ${match}`);
}

/** A vertical `ScrollView` clips wide content instead of widening the page, so both are measured. */
function listOverflows(page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter((node) => {
      const { overflowX, overflowY } = getComputedStyle(node);
      return overflowX === 'hidden' && overflowY === 'auto';
    });
    return [document.documentElement, document.body, ...scrollViews]
      .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
      .map(({ scrollWidth, clientWidth }) => `overflow: ${scrollWidth} px in ${clientWidth} px`);
  });
}

/** Watches the console and the requests of `page`, and checks its screens and sheets. */
export async function createScreenAuditor(page) {
  const appHost = new URL(page.url()).host;
  const pendingRequests = new Set();
  const eventProblems = [];

  function checkHost(url) {
    const { host } = new URL(url);
    // `data:` and `blob:` addresses have no host.
    if (host && host !== appHost) {
      eventProblems.push(`request to another origin: ${url}`);
    }
  }

  page.on('request', (request) => {
    pendingRequests.add(request);
    checkHost(request.url());
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  // A reload drops the previous document's requests without an event.
  page.on('domcontentloaded', () => pendingRequests.clear());
  page.on('websocket', (socket) => checkHost(socket.url()));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      eventProblems.push(`console: ${message.text()} ${message.location().url}`);
    }
  });

  async function isLoaded() {
    const hasLoadingIndicator = await page.evaluate(async () => {
      await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
      const indicators = document.querySelectorAll('[role=progressbar]:not([aria-valuenow])');
      return [...indicators].some((node) => node.checkVisibility());
    });
    return !hasLoadingIndicator && pendingRequests.size === 0;
  }

  // Repeats the launch, so that its requests and errors are recorded too.
  await page.reload();
  await expect(page.getByRole('heading').first()).toBeVisible();
  const listAxeViolations = await injectAxe(page);

  /** Waits for the data, and lists what is wrong inside `root` and the events since the last call. */
  async function listProblems(root) {
    await expect.poll(isLoaded, { intervals: [50], timeout: LOAD_TIMEOUT_MS }).toBe(true);
    await expect(root.getByRole('heading').first()).toBeVisible();
    return [
      ...(await listAxeViolations(root)),
      ...(await listRawTexts(page)),
      ...(await listOverflows(page)),
      ...eventProblems.splice(0),
    ];
  }

  return {
    /** Navigates as the browser's Forward button does, without a reload. */
    async checkScreen(url) {
      await page.evaluate((target) => {
        history.pushState(null, '', target);
        dispatchEvent(new PopStateEvent('popstate'));
      }, url);
      expect.soft(await listProblems(page.locator('html')), url).toEqual([]);
    },

    /** Opens a sheet of the current screen by the first button named `name`, and closes it again. */
    async checkSheet(name) {
      const dialog = page.getByRole('dialog');
      await page.getByRole('button', { name }).first().click();
      await expect(dialog).toBeVisible();
      expect.soft(await listProblems(dialog), `${name} on ${page.url()}`).toEqual([]);
      await page.keyboard.press('Escape');
      await expect(dialog).toBeHidden();
    },
  };
}
