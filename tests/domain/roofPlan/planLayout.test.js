import {
  calculatePinOffsets,
  clusterDots,
  displacePins,
  getPinBox,
  isClear,
  isInView,
  layOutSectionLabel,
} from "../../../domain/roofPlan/planLayout";
import { layOutLandmarks } from "../../../domain/roofPlan/landmarkLayout";
import { calculateDistance, containsPoint } from "../../../domain/roofPlan/polygons";

const SIZE = { width: 360, height: 400 };
const VIEWPORT = { scale: 4, offsetX: 100, offsetY: 50 };

describe("clusterDots", () => {
  test("counts crowded photos in one cluster and omits those outside the view", () => {
    const points = [...Array(10_000).fill({ x: 4, y: 4 }), { x: 500, y: 0 }];

    expect(clusterDots(points, VIEWPORT, SIZE)).toEqual({
      dots: [],
      outlierDots: [],
      clusters: [{ x: 116, y: 66, count: 10_000 }],
    });
  });

  test("dissolves a cluster on zooming in", () => {
    const points = [0, 1, 2, 3].map((x) => ({ x, y: 0 }));

    expect(clusterDots(points, { ...VIEWPORT, scale: 50 }, SIZE).dots).toHaveLength(4);
  });
});

describe("calculatePinOffsets", () => {
  const layOutPins = (count, point) =>
    calculatePinOffsets(Array(count).fill({ point }), { scale: 1, offsetX: 0, offsetY: 0 }, SIZE);

  test("separates 40 pins at one spot", () => {
    const offsets = layOutPins(40, { x: 180, y: 200 });

    const distances = offsets.flatMap((offset, index) =>
      offsets.slice(0, index).map((other) => calculateDistance(offset, other)),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(30);
  });

  test("keeps the pins of a corner inside the view", () => {
    expect(layOutPins(6, { x: 0, y: 0 }).every((offset) => isInView(offset, SIZE, -15))).toBe(true);
  });

  test("gives no offset to a pin without room", () => {
    expect(layOutPins(200, { x: 180, y: 200 }).at(-1)).toBeNull();
  });
});

test("displacePins moves only the pin on the dot, to the nearest free position", () => {
  const viewport = { scale: 1, offsetX: 0, offsetY: 0 };
  const pins = [{ point: { x: 100, y: 100 } }, { point: { x: 300, y: 100 } }];
  const offsets = calculatePinOffsets(pins, viewport, SIZE);

  const [movedOffset, otherOffset] = displacePins(pins, offsets, pins[0].point, viewport, SIZE);

  expect(Math.hypot(movedOffset.x, movedOffset.y)).toBeCloseTo(31, 0);
  expect(otherOffset).toBe(offsets[1]);
});

describe("layOutSectionLabel", () => {
  const xValues = [0, 200, 200, 170, 170, 30, 30, 0];
  const yValues = [0, 0, 100, 100, 40, 40, 100, 100];
  const invertedU = xValues.map((x, index) => ({ x, y: yValues[index] }));

  test("puts the label inside a concave section", () => {
    const label = layOutSectionLabel(invertedU, ["A · Warehouse", "A"]);

    expect([label.text, containsPoint(invertedU, label)]).toEqual(["A · Warehouse", true]);
  });

  test("moves the label off a pin", () => {
    const texts = ["A · Warehouse", "A"];
    const pinBox = getPinBox(layOutSectionLabel(invertedU, texts));

    const label = layOutSectionLabel(invertedU, texts, [pinBox]);

    expect([containsPoint(invertedU, label), isClear(label, [pinBox])]).toEqual([true, true]);
  });

  test("falls back to a text that fits", () => {
    expect(layOutSectionLabel(invertedU, ["A".repeat(60), "A"]).text).toBe("A");
  });
});

describe("layOutLandmarks", () => {
  const entry = { landmark: { kind: "rooftop_unit", label: "RTU-1" }, x: 100, y: 100 };

  test("centres a label on its landmark", () => {
    expect(layOutLandmarks([entry], [])).toMatchObject([{ label: { x: 100, y: 100 } }]);
  });

  test("moves a label off a pin", () => {
    const [{ label }] = layOutLandmarks([entry], [getPinBox(entry)]);

    expect(isClear(label, [getPinBox(entry)])).toBe(true);
  });

  test("omits the labels that would cover another", () => {
    const labels = layOutLandmarks(Array(8).fill(entry), []).flatMap(({ label }) => label ?? []);

    expect(labels.length).toBeGreaterThan(1);
    expect(labels.every((label, index) => isClear(label, labels.slice(0, index)))).toBe(true);
  });
});
