import { render, screen } from "@testing-library/react-native";

import AppText from "../../components/ui/AppText";

/** Returns the text of `element` with "_" for each no-break space. */
function renderText(element) {
  render(element);
  return screen.toJSON().children.join("").replaceAll("\u00a0", "_");
}

test.each([
  ["High · 58 ft away", "High · 58_ft away"],
  ["approx. 39,900 sq ft", "approx. 39,900_sq_ft"],
  ["3,707 m² within ±4 m", "3,707_m² within ±4_m"],
  ["64 °F · Wind 12 km/h", "64_°F · Wind 12_km/h"],
  ["1 h 15 min for 9.6 MB", "1_h 15_min for 9.6_MB"],
  ["Today, 8:52 AM", "Today, 8:52_AM"],
  ["2 medium, 1 high, 3 sections", "2 medium, 1 high, 3 sections"],
])("renders %s as %s", (text, expected) => {
  expect(renderText(<AppText>{text}</AppText>)).toBe(expected);
});

test("joins a quantity to its unit inside a fragment", () => {
  const subtitle = (
    <>
      {"High"}
      {" · 58 ft away"}
    </>
  );

  expect(renderText(<AppText>{subtitle}</AppText>)).toBe("High · 58_ft away");
});

test("leaves text that can be copied unchanged", () => {
  expect(renderText(<AppText selectable>Open for 6 ft</AppText>)).toBe("Open for 6 ft");
});
