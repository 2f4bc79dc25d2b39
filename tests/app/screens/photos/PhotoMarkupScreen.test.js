import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import { buildPhoto } from "../../../support/factories";
import { enterText, pressControl } from "../../../support/userActions";
import {
  emitLayout,
  openScreen,
  performGesture,
  performTap,
  waitForServerRecord,
} from "./photoScreens";

const EXISTING_SHAPE = {
  type: "circle",
  color: "#FBBF24",
  points: [
    [0, 0],
    [1, 1],
  ],
};
// The stage shows it at 200 by 400 points.
const photo = buildPhoto({ width: 1000, height: 2000, markup: [EXISTING_SHAPE] });

async function openEditor() {
  const phone = await openScreen("PhotoMarkup", { photoId: photo.id }, { photos: [photo] });
  await emitLayout("markup-stage");
  return phone;
}

function drawStroke() {
  return performGesture("markup-stroke", [
    { state: State.BEGAN, x: 20, y: 40 },
    { state: State.ACTIVE, x: 30, y: 50 },
    { x: 100, y: 100 },
    { x: 260, y: 200 },
  ]);
}

test.each([
  [
    "Arrow",
    "arrow",
    [
      [0.1, 0.1],
      [1, 0.5],
    ],
  ],
  [
    "Circle",
    "circle",
    [
      [0.1, 0.1],
      [1, 0.5],
    ],
  ],
  [
    "Draw",
    "freehand",
    [
      [0.1, 0.1],
      [0.5, 0.25],
      [1, 0.5],
    ],
  ],
])("stores a stroke of the %s tool relative to the image", async (toolName, type, points) => {
  const { server } = await openEditor();
  await pressControl(toolName, "radio");
  await pressControl("Red", "radio");

  await drawStroke();

  await waitForServerRecord(server, photo.id, {
    markup: [EXISTING_SHAPE, { type, color: "#EF4444", points }],
  });
});

test("adds text where the photo was tapped", async () => {
  const { server } = await openEditor();
  await pressControl("Text", "radio");

  await performTap("markup-tap", { x: 20, y: 200 });
  await enterText("Text on the photo", "6 ft");
  await pressControl("Add to photo");

  await waitForServerRecord(server, photo.id, {
    markup: [EXISTING_SHAPE, { type: "text", text: "6 ft", points: [[0.1, 0.5]] }],
  });
});

test("Undo reverses Clear all", async () => {
  const { server } = await openEditor();
  await pressControl("Clear all");

  await pressControl("Undo");
  await drawStroke();

  await waitForServerRecord(server, photo.id, { markup: [EXISTING_SHAPE, { type: "arrow" }] });
});

test("keeps a mark whose save failed, and saves it on retry", async () => {
  const { server, services } = await openEditor();
  services.database.setStatementInterceptor((sql) => {
    if (sql.includes("INTO photos")) throw new Error("database or disk is full");
  });
  await drawStroke();
  await screen.findByRole("button", { name: "Not saved" });
  services.database.setStatementInterceptor(null);

  await pressControl("Not saved");

  await waitForServerRecord(server, photo.id, { markup: [EXISTING_SHAPE, { type: "arrow" }] });
});

test("closing the text sheet adds nothing", async () => {
  await openEditor();
  await pressControl("Text", "radio");
  await performTap("markup-tap", { x: 20, y: 200 });
  await enterText("Text on the photo", "6 ft");

  await pressControl("Close");

  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

test("Erase removes one mark that was saved earlier", async () => {
  const { server } = await openEditor();
  await drawStroke();
  await pressControl("Erase", "radio");

  await performTap("markup-tap", { x: 100, y: 395 });

  await waitForServerRecord(server, photo.id, { markup: [{ type: "arrow" }] });
});

test("stores a mark on a rotated photo in the coordinates of its file", async () => {
  const rotatedPhoto = buildPhoto({ width: 2000, height: 1000, rotationDeg: 90 });
  const { server } = await openScreen(
    "PhotoMarkup",
    { photoId: rotatedPhoto.id },
    { photos: [rotatedPhoto] },
  );
  await emitLayout("markup-stage");

  await drawStroke();

  await waitForServerRecord(server, rotatedPhoto.id, {
    markup: [
      {
        points: [
          [0.1, 0.9],
          [0.5, 0],
        ],
      },
    ],
  });
});

test("undoing a mark leaves one that a colleague added while the editor was open", async () => {
  const colleagueShape = { ...EXISTING_SHAPE, color: "#FFFFFF" };
  const { server } = await openEditor();
  await drawStroke();
  await waitForServerRecord(server, photo.id, { markup: [EXISTING_SHAPE, { type: "arrow" }] });
  const markup = [...server.getRecord(photo.id).markup, colleagueShape];
  await act(async () => server.updateRecord(photo.id, { markup }));

  await pressControl("Undo");

  await waitForServerRecord(server, photo.id, { markup: [EXISTING_SHAPE, colleagueShape] });
});
