import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { getLocalizer } from '../../src/shared/i18n/localizer';
import { buildData } from '../support/builders';
import { test } from '../support/Preview';
import { APP_SCENARIOS } from './appScenarios';
import { EXTREME_SCENARIOS } from './extremeScenarios';
import { LINE_SCENARIOS } from './lineScenarios';
import { MEASURING_SCENARIOS } from './measuringScenarios';
import { STUDY_SCENARIOS } from './studyScenarios';

const SCENARIOS = {
  ...APP_SCENARIOS,
  ...STUDY_SCENARIOS,
  ...MEASURING_SCENARIOS,
  ...LINE_SCENARIOS,
  ...EXTREME_SCENARIOS,
};
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const VARIANTS = ['dark', 'light'].flatMap(theme =>
  ['en', 'de'].flatMap(language =>
    VIEWPORTS.map(viewport => ({ theme, language, viewport })),
  ),
);
const SAFE_AREA_INSETS = {
  390: { top: 47, bottom: 34 },
  360: { top: 24, bottom: 16 },
};
const FADE_WAIT_MS = 250;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html}`,
    );
}

for (const { theme, language, viewport } of VARIANTS) {
  const variantName = `${theme}-${language}-${viewport.width}`;

  test.describe(variantName, () => {
    test.use({ viewport, colorScheme: theme, locale: language });

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(scenarioName, async ({ page, preview }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', {
          insets: SAFE_AREA_INSETS[viewport.width],
        });
        await runScenario({
          preview,
          language,
          t: getLocalizer(language).t,
          openApp: (data = buildData()) =>
            preview.open({ ...data, settings: { ...data.settings, language } }),
          captureState: async stateName => {
            await page.waitForTimeout(FADE_WAIT_MS);
            await page.screenshot({
              path: `screenshots/${variantName}/${scenarioName}-${stateName}.png`,
            });
            // Roles and contrast depend on the theme, but not on the language or the size.
            if (language === 'en' && viewport === VIEWPORTS[0]) {
              expect
                .soft(await listSeriousViolations(page), stateName)
                .toEqual([]);
            }
          },
        });
      });
    }
  });
}
