import { AxeBuilder } from '@axe-core/playwright';
import { LANGUAGES } from '../../src/i18n/languages';
import { formsOf, readTexts } from '../support/catalogues';
import { layoutFaults, scaleText, shownTexts, smallTargets } from '../support/layoutFaults';
import { FILLED, tour } from '../support/tour';
import { expect, test } from './fixtures';

const LARGE_TEXT = 1.3;
const english = readTexts('en');
const areas = [...new Set(Object.keys(english).map((key) => key.split('.')[0]))];
const RAW_KEY = new RegExp(`^(${areas.join('|')})(\\.\\w+)+$|\\[missing|\\{\\{\\w+\\}\\}`);

/** Long names and addresses end in an ellipsis by design. */
const isUsersOwn = (text) => text.includes('://') || JSON.stringify(FILLED).includes(JSON.stringify(text));

async function findLayoutFaults(page, note = '') {
  const faults = await page.evaluate(layoutFaults);
  return faults
    .filter(({ text, fault }) => !(fault === 'is cut short' && isUsersOwn(text)))
    .map(({ text, fault }) => `"${text}" ${fault}${note}`);
}

/** Matches any English text that this language words differently. */
function leftoverEnglish(texts) {
  const own = new Set(Object.values(texts).flatMap(formsOf));
  const patterns = Object.values(english)
    .flatMap(formsOf)
    .filter((form) => !own.has(form) && /[a-z]{2}/i.test(form.replace(/\{\{\w+\}\}/g, '')))
    .map((form) => form.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\{\{\w+\}\}/g, '\\S+( \\S+)?'));
  const pattern = new RegExp(`^(${patterns.join('|')})$`);
  return (text) => pattern.test(text) && !own.has(text) && !isUsersOwn(text);
}

test.describe.configure({ timeout: 600_000 });
test.use({ viewport: { width: 360, height: 640 } });

for (const [language, { speechRegions }] of Object.entries(LANGUAGES)) {
  test.describe(() => {
    test.use({ locale: `${language}-${speechRegions[0]}` });

    for (const isFilled of [true, false]) {
      test(`every ${isFilled ? 'full' : 'empty'} screen in ${language} is translated and fits, also with large text`, async ({
        app,
        page,
        board,
      }) => {
        const texts = readTexts(language);
        const isEnglish = leftoverEnglish(texts);
        const findings = await tour({ app, page, texts, board: isFilled ? board : undefined }, async () => {
          const untranslated = (await page.evaluate(shownTexts)).filter(
            (text) => RAW_KEY.test(text) || isEnglish(text),
          );
          const faults = await findLayoutFaults(page);
          await page.evaluate(scaleText, LARGE_TEXT);
          await page.waitForTimeout(80);
          const largeFaults = await findLayoutFaults(page, ' when large');
          await page.evaluate(scaleText, 1 / LARGE_TEXT);
          return [...untranslated.map((text) => `"${text}" is not translated`), ...faults, ...largeFaults];
        });
        expect(findings).toEqual([]);
      });
    }
  });
}

for (const [shape, viewport, colorScheme] of [
  ['a small phone', { width: 360, height: 640 }, 'light'],
  ['a phone on its side', { width: 844, height: 390 }, 'dark'],
]) {
  test.describe(() => {
    test.use({ viewport, colorScheme });

    for (const isFilled of [true, false]) {
      test(`every ${isFilled ? 'full' : 'empty'} screen is accessible on ${shape}, ${colorScheme}`, async ({
        app,
        page,
        board,
      }) => {
        const findings = await tour(
          { app, page, texts: english, board: isFilled ? board : undefined },
          async () => {
            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            return [
              ...violations
                .filter(({ impact }) => impact === 'serious' || impact === 'critical')
                .map(({ id, nodes: [{ html, failureSummary }] }) => `${id} in ${html}: ${failureSummary}`),
              ...(await page.evaluate(smallTargets)).map((name) => `"${name}" is under 44 px`),
              ...(await findLayoutFaults(page)),
            ];
          },
        );
        expect(findings).toEqual([]);
      });
    }
  });
}
