import {runSteps} from '../../scripts/screenshots/steps.mjs';
import {screens} from '../../scripts/screenshots/tours/screens.mjs';
import {findAxeViolations, findSmallTargets} from './support/accessibility';
import {expect, test} from './support/fixtures';

/** Resolves to the results of `findProblems(page)` on every screen. */
async function inspectScreens({app, page}, findProblems) {
  const problems = [];
  for (const [sceneName, steps] of Object.entries(screens)) {
    await runSteps({app, page}, steps);
    const sceneProblems = await findProblems(page);
    problems.push(...sceneProblems.map(text => `${sceneName}: ${text}`));
  }
  return problems;
}

/** Resolves to the accessible names of the next `count` stops of the Tab key. */
async function listTabStops(page, count) {
  const names = [];
  while (names.length < count) {
    await page.keyboard.press('Tab');
    names.push(
      await page.evaluate(
        () =>
          document.activeElement.ariaLabel ??
          document.activeElement.textContent,
      ),
    );
  }
  return names;
}

test.use({reducedMotion: 'reduce'});

test('no screen has a serious axe-core finding or a target under 44 points', async ({
  app,
  page,
}) => {
  const problems = await inspectScreens({app, page}, async () => {
    const lightProblems = await findAxeViolations(page);
    await page.emulateMedia({colorScheme: 'dark'});
    // Only the colours differ between the themes.
    const darkProblems = await findAxeViolations(page, ['color-contrast']);
    await page.emulateMedia({colorScheme: 'light'});
    return [
      ...lightProblems,
      ...darkProblems.map(text => `dark, ${text}`),
      ...(await findSmallTargets(page)),
    ];
  });

  expect(problems).toEqual([]);
});

test('the focus follows the reading order of the project form', async ({
  app,
  page,
}) => {
  await app.tap('Create project');
  await expect(page.getByRole('textbox', {name: 'Name'})).toBeFocused();

  const names = await listTabStops(page, 9);

  expect(names).toEqual([
    'Client',
    'Site',
    'New building',
    'Replacement',
    'mm',
    'cm',
    'Notes',
    expect.stringContaining('Clearances and thresholds'),
    'Save',
  ]);
});

test('an open sheet hides the screen behind it from a screen reader', async ({
  app,
  page,
}) => {
  await app.tap('Settings');

  await app.tap('Privacy');

  await expect(page.getByRole('button')).toHaveAccessibleName('Close');
});

test('a sheet does not slide when motion is reduced', async ({app, page}) => {
  await app.tap('Settings');
  const sheetTops = page.evaluate(async () => {
    const tops = [];
    while (tops.length < 10) {
      await new Promise(requestAnimationFrame);
      const top = document
        .querySelector('[role=dialog]')
        ?.getBoundingClientRect().top;
      if (top < window.innerHeight) {
        tops.push(top);
      }
    }
    return tops;
  });

  await app.tap('Privacy');

  expect(new Set(await sheetTops).size).toBe(1);
});
