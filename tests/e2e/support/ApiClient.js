import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { create as createAxios, toFormData } from "axios";

const SAMPLES_DIRECTORY = path.resolve(__dirname, "../../../server/tests/samples");

export function getDemoPhotoPath(fileName) {
  return path.join(SAMPLES_DIRECTORY, "photos", fileName);
}

/** Returns an axios client that resolves with the reply's body and puts it in error messages. */
export function createHttpClient(baseURL, headers) {
  const http = createAxios({ baseURL, headers, proxy: false });
  http.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      const description = `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`;
      throw Object.assign(new Error(description), { status: response?.status });
    },
  );
  return http;
}

/** Calls the real API as one user: to arrange a colleague's work, or to check what was stored. */
export class ApiClient {
  constructor(serverUrl, token) {
    this.http = createHttpClient(serverUrl, { Authorization: `Bearer ${token}` });
  }

  /** Returns the first page of the project's records. */
  pullProject(projectId) {
    return this.http.get("/sync", { params: { projectId, since: 0 } });
  }

  /** Pushes `record` under `key`, such as "inspection", and returns the stored record. */
  async pushRecord(key, record) {
    const body = { mutationId: randomUUID(), [key]: { id: randomUUID(), rev: 0, ...record } };
    return (await this.http.post("/sync", body))[key];
  }

  /** Uploads a file of server/tests/samples/photos, located on the project, and returns the stored photo. */
  async uploadPhoto(project, { fileName = "open-lap-1.jpg", route = "/media", ...fields } = {}) {
    const bytes = await readFile(getDemoPhotoPath(fileName));
    const form = toFormData(
      {
        id: randomUUID(),
        projectId: project.id,
        parentType: "project",
        parentId: project.id,
        source: "camera",
        lat: project.lat,
        lng: project.lng,
        takenAt: new Date().toISOString(),
        ...fields,
        file: new File([bytes], fileName, { type: "image/jpeg" }),
      },
      new FormData(),
    );
    return (await this.http.post(route, form)).photo;
  }

  /** Uploads the sample recording for the report with `reportId`, and returns the stored note. */
  async uploadVoiceNote(project, reportId) {
    const bytes = await readFile(path.join(SAMPLES_DIRECTORY, "recordings/open-lap.mp3"));
    const fields = {
      id: randomUUID(),
      mediaType: "voice_note",
      projectId: project.id,
      parentType: "inspection",
      parentId: reportId,
      transcript: "The lap is open.",
      file: new File([bytes], "open-lap.mp3", { type: "audio/mpeg" }),
    };
    return (await this.http.post("/media", toFormData(fields, new FormData()))).voiceNote;
  }

  /** Stores an inspection, by default submitted and with one finding, and returns it. */
  createInspection(project, { findings = [{}], state = "submitted", ...fields } = {}) {
    const now = new Date().toISOString();
    return this.pushRecord("inspection", {
      projectId: project.id,
      state,
      startedAt: now,
      submittedAt: state === "draft" ? null : now,
      findings: findings.map((finding) => ({
        id: randomUUID(),
        category: "seam",
        severity: "high",
        note: "Open lap at the north drain.",
        source: "inspector",
        photoIds: [],
        voiceNoteIds: [],
        ...finding,
      })),
      ...fields,
    });
  }
}
