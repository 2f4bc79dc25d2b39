import { expect } from "@playwright/test";
import { ApiClient, createHttpClient } from "./ApiClient";

/** The routes of e2e_server.py that no user has: test data, the mailbox and the push log. */
export class TestServer {
  constructor(url) {
    this.url = url;
    this.http = createHttpClient(url);
  }

  /**
   * Returns `{id, name, users, projects, project}`, with `users` by role. The options are
   * `creditBalance`, `isDetectorFailing`, and overrides of database columns: `users: {viewer:
   * {email_verified: false}}`, `projects: [{name: "Harbor Point", status: "closed"}]`.
   */
  async createOrg(options = {}) {
    const org = await this.http.post("/test/orgs", options);
    return { ...org, project: org.projects[0] };
  }

  async createApiClient({ email, password }) {
    const { token } = await this.http.post("/auth/verify", { email, password });
    return new ApiClient(this.url, token);
  }

  deleteOriginal(photoId) {
    return this.http.post(`/test/lost-files/${photoId}`, {});
  }

  getReportUrl(reportId) {
    return `${this.url}/r/${reportId}`;
  }

  /** Returns the `{subject, text, html}` of each message sent to `email`, newest first. */
  async getMail(email) {
    return (await this.http.get("/dev/mailbox.json", { params: { to: email } })).messages;
  }

  /** Waits until a code has been mailed to `email`, and returns the newest. */
  async waitForCode(email) {
    const findCode = async () =>
      (await this.getMail(email))
        .map(({ subject }) => subject.match(/\b\d{6}\b/)?.[0])
        .find(Boolean);
    await expect.poll(findCode).toBeDefined();
    return findCode();
  }

  /** Returns the `{title, body, url}` of each notification sent to `phone`, newest first. */
  async getPushes(phone) {
    const params = { token: phone.pushToken };
    return (await this.http.get("/dev/push-log.json", { params })).messages;
  }
}
