import { buildReportLink, parseReportLink } from "../../../domain/reports/reportLinks";
import { cases, publicUrl } from "../../fixtures/report-links.json";

const reportId = "3f2b8c1e-7a4d-4e9b-b1c6-5d8e2a9f0c47";
const findingId = "9c1d4e7a-2b5f-4c8d-a3e6-7f0b1d2c3e4a";
const link = `${publicUrl}/r/${reportId}`;

function wrapLink(url) {
  return `https://nam02.safelinks.protection.outlook.com/?url=${encodeURIComponent(url)}&data=05`;
}

function wrapInProofpointV2(url) {
  const encodedUrl = url
    .replace(
      /[^a-z0-9./]/gi,
      (character) => `-${character.charCodeAt(0).toString(16).toUpperCase()}`,
    )
    .replaceAll("/", "_");
  return `https://urldefense.proofpoint.com/v2/url?u=${encodedUrl}&d=DwMFAg&e=`;
}

function wrapInProofpointV3(url) {
  const characters = Buffer.from(url.replace(/[^#%]/g, "")).toString("base64url");
  return `https://urldefense.com/v3/__${url.replace(/[#%]/g, "*")}__;${characters}!!AbC!dEf$`;
}

function wrapInSophos(url) {
  return `https://us-east-2.protection.sophos.com?d=example.com&u=${btoa(url)}&i=NjA=&t=a`;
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

test("finds a link that Proofpoint v2 wrapped", () => {
  const text =
    "https://urldefense.proofpoint.com/v2/url?u=https-3A__app.example.com_r_3f2a9c1e-2D5b7d-2D4e8a-2D9c21-2D0a1b2c3d4e5f&d=DwMFAg&e=";
  expect(parseReportLink(text, "https://app.example.com")).toEqual({
    reportId: "3f2a9c1e-5b7d-4e8a-9c21-0a1b2c3d4e5f",
  });
});

describe.each([
  ["no wrapper", (url) => url],
  ["Proofpoint v2", wrapInProofpointV2],
  ["Proofpoint v3", wrapInProofpointV3],
  ["Sophos", wrapInSophos],
  ["Proofpoint v2 inside Safe Links", (url) => wrapLink(wrapInProofpointV2(url))],
  ["Safe Links inside Proofpoint v2", (url) => wrapInProofpointV2(wrapLink(url))],
  ["Safe Links inside Proofpoint v3", (url) => wrapInProofpointV3(wrapLink(url))],
])("with %s", (_, wrapUrl) => {
  test.each([
    [`?finding=${findingId}`, { findingId }],
    [`#comment-${findingId}`, { commentId: findingId }],
  ])("keeps the target %s", (suffix, target) => {
    expect(parseReportLink(wrapUrl(link + suffix), publicUrl)).toEqual({ reportId, ...target });
  });

  test("ignores another host", () => {
    expect(parseReportLink(wrapUrl(`https://other.org/r/${reportId}`), publicUrl)).toBeNull();
  });
});
