import { test as baseTest } from "@playwright/test";
import { Phone } from "./Phone";
import { TestServer } from "./TestServer";

export { expect } from "@playwright/test";
export { getDemoPhotoPath } from "./ApiClient";

export const test = baseTest.extend({
  serverUrl: ["", { option: true }],
  server: ({ serverUrl }, use) => use(new TestServer(serverUrl)),
  org: async ({ server }, use) => use(await server.createOrg()),
  phone: async ({ page, serverUrl }, use) => use(await Phone.create(page, serverUrl)),
  async secondPhone({ browser, serverUrl }, use) {
    const context = await browser.newContext();
    await use(await Phone.create(await context.newPage(), serverUrl));
    await context.close();
  },
});
