import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
const SERIOUS_IMPACTS = ['serious', 'critical'];
const TARGET_ROLES = [
  'button',
  'radio',
  'switch',
  'tab',
  'textbox',
  'searchbox',
];

// Two frames, so that React has committed a change of theme.
const waitForPaint = page =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });

/** Resolves to one line per serious finding of `ruleIds`, or of every rule. */
export async function findAxeViolations(page, ruleIds) {
  if (!(await page.evaluate(() => Boolean(window.axe)))) {
    await page.evaluate(axe.source);
  }
  await waitForPaint(page);
  const violations = await page.evaluate(
    async runOnly =>
      (await window.axe.run({runOnly, resultTypes: ['violations']})).violations,
    ruleIds,
  );
  return violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}

/** Resolves to one line per control that is narrower or lower than 44 points. */
export function findSmallTargets(page) {
  const targets = TARGET_ROLES.map(role => page.getByRole(role)).reduce(
    (combined, locator) => combined.or(locator),
  );
  return targets.evaluateAll(
    (elements, minSize) =>
      elements
        // The meter's invisible input is never tapped.
        .filter(element => element.ariaLabel !== 'No field selected')
        // A reading's input lies inside a larger pressable box.
        .map(element =>
          element.matches('[tabindex="-1"] > input')
            ? element.parentElement
            : element,
        )
        .filter(
          ({offsetWidth, offsetHeight}) =>
            Math.min(offsetWidth, offsetHeight) < minSize,
        )
        .map(
          element =>
            `${element.ariaLabel ?? element.textContent} is ${element.offsetWidth} x ${element.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}
