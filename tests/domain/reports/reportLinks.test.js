import { buildReportLink, parseReportLink } from "../../../domain/reports/reportLinks";
import { cases, publicUrl } from "../../fixtures/report-links.json";

const reportId = "3f2b8c1e-7a4d-4e9b-b1c6-5d8e2a9f0c47";
const findingId = "9c1d4e7a-2b5f-4c8d-a3e6-7f0b1d2c3e4a";
const link = `${publicUrl}/r/${reportId}`;

function wrapLink(url) {
  return `https://nam02.safelinks.protection.outlook.com/?url=${encodeURIComponent(url)}&data=05`;
}

test.each(cases)("parses $text", ({ text, expected }) => {
  expect(parseReportLink(text, publicUrl)).toStrictEqual(expected);
});

test.each([
  ["without a scheme", link.replace("https://", "")],
  ["in upper case", link.toUpperCase()],
  ["in Markdown", `[report](${link})`],
  ["in typographic quotes", `“${link}”`],
  ["wrapped across lines of a quoted mail", link.replace("-4e9b", "-\n> 4e9b")],
  ["with a zero-width space", link.replace("/r/", "/r/\u200b")],
  ["wrapped twice by a mail scanner", wrapLink(wrapLink(link))],
  ["after a percent sign", `100% done: ${link}`],
  ["after a truncated copy of itself", `${link.slice(0, -10)}… <${link}>`],
])("finds a link %s", (_, text) => {
  expect(parseReportLink(text, publicUrl)).toEqual({ reportId });
});

test.each([
  `https://parapet.example.com.other.org/r/${reportId}`,
  `https://notparapet.example.com/r/${reportId}`,
  `https://other.org/parapet.example.com/r/${reportId}`,
])("ignores the look-alike host in %s", (text) => {
  expect(parseReportLink(text, publicUrl)).toBeNull();
});

test("keeps the finding of a link that a mail scanner wrapped", () => {
  expect(parseReportLink(wrapLink(`${link}?finding=${findingId}`), publicUrl)).toEqual({
    reportId,
    findingId,
  });
});

test.each([{ reportId }, { reportId, findingId }, { reportId, photoId: findingId }])(
  "parses the link built for %j",
  (target) => {
    expect(parseReportLink(buildReportLink(target, publicUrl), publicUrl)).toEqual(target);
  },
);
