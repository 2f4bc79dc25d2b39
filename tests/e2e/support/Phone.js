import { randomBytes, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

/** Operates the simulated phone around the app. dev/settings.js lists its settings. */
export class Phone {
  pushToken = randomBytes(32).toString("hex");

  constructor(page) {
    this.page = page;
  }

  /** Returns a phone with a fresh install that is not running and has no biometrics enrolled. */
  static async create(page, serverUrl) {
    page.on("pageerror", (error) => console.error(`Uncaught in the app: ${error.stack}`));
    // A development bundle reloads itself when Metro reports a change over this socket.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});

    const phone = new Phone(page);
    await phone.closeApp();
    await phone.updateSettings({
      serverUrl,
      pushToken: phone.pushToken,
      biometricKind: null,
      isWalking: false,
      isWebcamEnabled: false,
    });
    return phone;
  }

  /** Changes settings, whether or not the app is running. They last across restarts. */
  updateSettings(changes) {
    return this.page.evaluate((entries) => {
      for (const [name, value] of entries) {
        localStorage.setItem(`preview.${name}`, JSON.stringify(value));
      }
      window.dispatchEvent(new StorageEvent("storage"));
    }, Object.entries(changes));
  }

  getSetting(name) {
    return this.page.evaluate((key) => JSON.parse(localStorage.getItem(key)), `preview.${name}`);
  }

  setOffline(isOffline) {
    return this.updateSettings({ isOffline });
  }

  async closeApp() {
    await this.page.goto("/closed.html");
  }

  /** Kills the app if it runs, and starts it cold: from a link with `url` or `notificationUrl`. */
  async launchApp(launchOptions = {}) {
    await this.closeApp();
    await this.updateSettings({ launchOptions, isInBackground: false });
    await this.page.goto("/?view=app");
    await this.page.locator("#root > *").first().waitFor({ state: "attached" });
  }

  /** Starts the app with a stored session of `user`, without the sign-in screen. */
  signIn({ email, password }, launchOptions) {
    return this.launchApp({ login: { email, password }, ...launchOptions });
  }

  /** Delivers a link to the running app. */
  openLink(url) {
    return this.updateSettings({ openedLink: { id: randomUUID(), url } });
  }

  tapNotification(url) {
    return this.updateSettings({ tappedNotification: { id: randomUUID(), url } });
  }

  /** Waits for the biometric prompt and answers it with "Recognise", "Reject" or "Cancel". */
  answerBiometricPrompt(name = "Recognise") {
    const prompt = this.page.getByRole("dialog", { name: "Biometric prompt" });
    return prompt.getByRole("button", { name }).click();
  }

  /** Picks `files`, paths or `{name, mimeType, buffer}`, in the library that `openLibrary` opens. */
  async pickPhotos(files, openLibrary) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), openLibrary()]);
    await chooser.setFiles(files);
  }

  /** Runs `share` and returns the message that it hands to the share sheet. */
  async waitForSharedText(share) {
    await this.updateSettings({ sharedText: null });
    await share();
    const handle = await this.page.waitForFunction(() =>
      JSON.parse(localStorage.getItem("preview.sharedText")),
    );
    return handle.jsonValue();
  }

  /** Runs `share` and returns the `{name, bytes}` of the file that it hands to the share sheet. */
  async waitForSharedFile(share) {
    const [download] = await Promise.all([this.page.waitForEvent("download"), share()]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
