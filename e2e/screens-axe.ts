import { AxeBuilder } from '@axe-core/playwright';

const FAILING_IMPACTS = ['serious', 'critical'];
const CONTRAST_RULE_ID = 'color-contrast';
const LABEL_RULE_ID = 'label-content-name-mismatch';
/** The experimental rule that is switched on, and the best practices that have a failing impact. */
const EXTRA_RULE_IDS = [
  LABEL_RULE_ID,
  'accesskeys',
  'aria-dialog-name',
  'aria-text',
  'aria-treeitem-name',
  'label-title-only',
  'tabindex',
];

/** Runs in the page. Returns a function that lists the violations in an element. */
function createPageChecker({ extraRuleIds, contrastRuleId, labelRuleId }) {
  const axe = window['axe'];
  const structureRuleIds = axe
    .getRules()
    .filter(
      ({ ruleId, enabled, tags }) =>
        extraRuleIds.includes(ruleId) ||
        (enabled && !tags.includes('best-practice') && !tags.includes('experimental')),
    )
    .map(({ ruleId }) => ruleId)
    .filter((ruleId) => ruleId !== contrastRuleId);
  const options = { preload: false, selectors: false, elementRef: true };
  const passedStyleKeys = new Set();

  /** Joins everything that decides the contrast of the element's text. */
  function getStyleKey(element) {
    const { color, fontSize, fontWeight } = getComputedStyle(element);
    const parts = [color, fontSize, fontWeight];
    for (let node = element; node; node = node.parentElement) {
      const { backgroundColor, opacity } = getComputedStyle(node);
      const layer = `${backgroundColor} ${opacity}`;
      if (layer !== 'rgba(0, 0, 0, 0) 1' && layer !== parts.at(-1)) {
        parts.push(layer);
      }
    }
    return parts.join();
  }

  function showsText(element) {
    const hasText = element.matches('input, textarea')
      ? element.value && element.type !== 'checkbox'
      : [...element.childNodes].some(
          (node) => node instanceof Text && /[\p{L}\d]/u.test(node.data),
        );
    return (
      hasText &&
      element.checkVisibility({ opacityProperty: true }) &&
      !element.closest('[aria-disabled=true]')
    );
  }

  /** The contrast rule costs more than all others together, so a style that has passed is skipped. */
  async function listContrastViolations(root) {
    const elements = [...root.querySelectorAll('*')].filter(
      (element) => showsText(element) && !passedStyleKeys.has(getStyleKey(element)),
    );
    if (elements.length === 0) {
      return [];
    }
    const { passes, violations } = await axe.run(elements, {
      ...options,
      runOnly: [contrastRuleId],
    });
    for (const { element } of passes
      .flatMap(({ nodes }) => nodes)
      .filter(({ any }) => any[0]?.data?.contrastRatio)) {
      passedStyleKeys.add(getStyleKey(element));
    }
    return violations;
  }

  /** axe 4.13 joins an element's lines without a space, so its finding is checked word by word. */
  function isNamedByVisibleText(element) {
    const joinWords = (text) =>
      ` ${text
        .toLowerCase()
        .match(/[\p{L}\d]+/gu)
        ?.join(' ')} `;
    return joinWords(element.ariaLabel ?? '').includes(joinWords(element.innerText));
  }

  return async (root) => {
    const { violations } = await axe.run(root, {
      ...options,
      runOnly: structureRuleIds,
      resultTypes: ['violations'],
    });
    return [...violations, ...(await listContrastViolations(root))].flatMap(
      ({ id, impact, nodes }) => {
        const node = nodes.find(
          ({ element }) => id !== labelRuleId || !isNamedByVisibleText(element),
        );
        return node ? [{ impact, message: `axe ${id}: ${node.failureSummary} ${node.html}` }] : [];
      },
    );
  };
}

/**
 * Injects axe into the open document. Returns a function that lists the serious and critical
 * violations inside a locator, and works until the next reload.
 */
export async function injectAxe(page) {
  // The builder injects axe again for each analysis, so it runs once and the page's axe is reused.
  await new AxeBuilder({ page }).withRules('document-title').setLegacyMode().analyze();
  const checker = await page.evaluateHandle(createPageChecker, {
    extraRuleIds: EXTRA_RULE_IDS,
    contrastRuleId: CONTRAST_RULE_ID,
    labelRuleId: LABEL_RULE_ID,
  });
  return async (locator) => {
    const violations = await locator.evaluate(
      (root, listViolations) => listViolations(root),
      checker,
    );
    return violations
      .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
      .map(({ message }) => message);
  };
}
