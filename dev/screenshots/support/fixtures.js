import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { test as e2eTest, expect } from "../../../tests/e2e/support/fixtures";
import { Phone } from "../../../tests/e2e/support/Phone";
import { ROOT_DIRECTORY } from "../../scripts/environment";
import testLogins from "../../testLogins.json";
import { scaleText, waitUntilRendered } from "./pageScripts";

export { expect, getDemoPhotoPath } from "../../../tests/e2e/support/fixtures";

const SCREENS_BY_WIDTH = {
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  820: { height: 1180, insets: { top: 24, bottom: 20 } },
  1280: { height: 800, insets: { top: 0, bottom: 0 } },
};
const DEFAULT_VARIANTS = (
  process.env.SCREENSHOT_VARIANTS ?? "light-390,dark-390,light-320,dark-320"
).split(",");

/** Returns the `{email, password}` of a seeded user: "inspector", "viewer", "other-admin", ... */
export function getTestLogin(name) {
  return { email: `${name}@example.com`, password: testLogins.password };
}

// On a phone, a screen reader scrolls a ScrollView without a tab stop.
const BROWSER_ONLY_RULES = ["scrollable-region-focusable"];

async function applyVariant(page, session, variant) {
  const [colorScheme, width] = variant.split("-");
  const { height, insets } = SCREENS_BY_WIDTH[width];
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width: Number(width), height });
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

async function findSeriousViolations(page) {
  const isPreview = (await page.locator("#root").count()) > 0;
  const { violations } = await new AxeBuilder({ page })
    .disableRules(isPreview ? BROWSER_ONLY_RULES : [])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "")} ${failureSummary}`,
      ),
    );
}

export const test = e2eTest.extend({
  // Playwright reads a fixture's dependencies from its destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  outputDirectory: ({}, use, { file }) =>
    use(path.join(ROOT_DIRECTORY, "screenshots", path.basename(file, ".shots.js"))),

  /** `captureState(name, {variants, textScale, fullPage})` saves and checks the page in each variant. */
  async captureState({ page, outputDirectory }, use) {
    const session = await page.context().newCDPSession(page);
    await applyVariant(page, session, DEFAULT_VARIANTS[0]);
    // Wait for the guard before an action: Playwright scrolls the page when it retries a click.
    const visibleGuards = page.getByTestId("double-tap-guard").filter({ visible: true });
    await page.addLocatorHandler(visibleGuards.first(), () => {});

    await use(async (name, { variants = DEFAULT_VARIANTS, textScale = 1, fullPage } = {}) => {
      if (textScale !== 1) await new Phone(page).updateSettings({ fontScale: textScale });
      for (const variant of variants) {
        await applyVariant(page, session, variant);
        if (textScale !== 1) {
          await page.evaluate(waitUntilRendered);
          await page.evaluate(scaleText, textScale);
        }
        await page.evaluate(waitUntilRendered);
        await page.screenshot({
          path: path.join(outputDirectory, `${name}.${variant}.png`),
          fullPage,
        });
        expect.soft(await findSeriousViolations(page), `axe: ${name}.${variant}`).toEqual([]);
        await page.evaluate(scaleText, 1);
      }
      if (textScale !== 1) await new Phone(page).updateSettings({ fontScale: 1 });
      await applyVariant(page, session, DEFAULT_VARIANTS[0]);
      await page.evaluate(waitUntilRendered);
    });
  },
});
