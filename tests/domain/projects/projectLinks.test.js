import { buildCallUrl, buildDirectionsUrl } from "../../../domain/projects/projectLinks";

test.each([
  ["(312) 555-0100", "tel:3125550100"],
  ["Cell: 312.555.0100, ext. 42", "tel:3125550100,42"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["312‑555‑0100 / 312‑555‑0199", "tel:3125550100"],
  ["ask at gate 4", null],
])("calls %p as %p", (text, expectedUrl) => {
  expect(buildCallUrl(text)).toBe(expectedUrl);
});

test.each([
  [{ lat: 41.5, lng: -87.5 }, "ios", "https://maps.apple.com/?daddr=41.50000%2C%20-87.50000"],
  [{ lat: null, siteAddressLabel: "A & B #4" }, "android", "geo:0,0?q=A%20%26%20B%20%234"],
  [{ lat: null, siteAddressLabel: "" }, "ios", null],
])("directs to %p on %s", (project, platform, expectedUrl) => {
  expect(buildDirectionsUrl(project, platform)).toBe(expectedUrl);
});
