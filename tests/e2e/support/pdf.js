import { execFileSync } from "node:child_process";

import { PYTHON } from "../../../dev/scripts/environment";

const EXTRACT_TEXT = `
import io, sys, pypdf
pages = pypdf.PdfReader(io.BytesIO(sys.stdin.buffer.read())).pages
sys.stdout.buffer.write(" ".join(page.extract_text() for page in pages).encode())
`;

/** Returns the text of the PDF in `bytes`, with each run of white space as one space. */
export function readPdfText(bytes) {
  const text = execFileSync(PYTHON, ["-c", EXTRACT_TEXT], { input: bytes, encoding: "utf8" });
  return text.replace(/\s+/g, " ");
}
