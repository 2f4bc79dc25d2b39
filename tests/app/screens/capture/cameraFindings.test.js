import { act, screen, waitFor } from "@testing-library/react-native";

import { acceptUploads } from "../../../support/acceptUploads";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildInspection, PROJECT_ID } from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";
import { pressControl } from "../../../support/userActions";

const inspection = buildInspection({ findings: [], noIssueCategories: ["condition", "seam"] });

let services;
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ services, server } = await createSignedInPhone({ reports: [inspection] }));
  acceptUploads({ services, server });
  await renderRoute(services, "Capture", { projectId: PROJECT_ID, reportId: inspection.id });
  await waitFor(() => expect(services.location.getWatcherCount()).toBe(1));
  act(() => services.location.emitFix());
});

const expectInspection = (fields) =>
  waitFor(() => expect(server.getRecord(inspection.id)).toMatchObject(fields), { timeout: 20_000 });
const createIds = (count) => Array(count).fill(expect.any(String));

test("five taps make a classified finding with two photos", async () => {
  await pressControl("Take photo");
  await pressControl("Take photo");
  await pressControl("Puncture", "radio");
  await pressControl("High", "radio");
  await pressControl("Next finding");

  await expectInspection({
    photoIds: [],
    findings: [
      { category: "damage", defectType: "puncture", severity: "high", photoIds: createIds(2) },
    ],
  });
  expect(screen.getAllByRole("radio")[0]).toHaveAccessibleName("Puncture");
});

test("a shot that is saved after Next finding joins the finding it was taken for", async () => {
  let resolvePicture;
  services.camera.takePicture = () => new Promise((resolve) => (resolvePicture = resolve));
  await pressControl("Take photo");
  await pressControl("Puncture", "radio");
  await pressControl("Next finding");
  await pressControl("Ponding", "radio");

  await act(async () => resolvePicture(services.images.createImage()));

  await expectInspection({ findings: [{ photoIds: createIds(1) }, { photoIds: [] }] });
});

test("shots that are not classified stay overview photos", async () => {
  await pressControl("Take photo");
  await pressControl("Next finding");

  await pressControl("Low", "radio");

  await expectInspection({ photoIds: createIds(1), findings: [{ photoIds: [] }] });
});

test("a severity chosen first withdraws only the No issues of the defect's section", async () => {
  await pressControl("High", "radio");
  await pressControl("More defect types");
  await pressControl("Fishmouth", "radio");

  await expectInspection({
    noIssueCategories: ["condition"],
    findings: [{ defectType: "fishmouth" }],
  });
});

test("one more tap dictates the finding's note", async () => {
  await pressControl("Puncture", "radio");
  await pressControl("Hold to dictate");
  await screen.findByRole("timer");
  await act(() => services.audio.recordAudio(3));

  await pressControl("Next finding");

  await expectInspection({ findings: [{ voiceNoteIds: createIds(1) }] });
});

test("a deleted last shot is no longer counted or shown", async () => {
  await pressControl("Take photo");
  await pressControl("View last photo");
  await pressControl("Photo options");

  await pressControl("Delete photo");

  await screen.findByRole("button", { name: "Take photo" });
  await waitFor(() => expect(screen.queryByText("1 photo saved")).toBeNull());
  expect(screen.queryByRole("button", { name: "View last photo" })).toBeNull();
});
