import { downloadFile } from "../../../sync/media/downloadFile";
import { createFakeServices, SERVER_URL } from "../../support/createFakeServices";

function createDownload(extension, body) {
  const { files, http } = createFakeServices();
  http.addRoute("GET /file", () => ({ body }));
  const result = downloadFile(files, { url: `${SERVER_URL}/file`, path: `file.${extension}` });
  return { files, result };
}

test.each([
  ["pdf", "%PDF-1.4"],
  ["zip", "PK\x03\x04"],
  ["xlsx", "PK\x03\x04"],
  ["csv", "\ufeffItem,Quantity"],
  ["jpg", Uint8Array.of(0xff, 0xd8, 0xff)],
])("keeps a %s file", async (extension, body) => {
  const { files, result } = createDownload(extension, body);

  await result;

  expect(files.listPaths()).toEqual([`file.${extension}`]);
});

test.each(["pdf", "zip", "xlsx", "csv", "jpg"])(
  "discards a captive portal's page that arrives as a %s file",
  async (extension) => {
    const { files, result } = createDownload(extension, "<html>Hotel Wi-Fi</html>");

    await expect(result).rejects.toMatchObject({ code: "offline" });
    expect(files.listPaths()).toEqual([]);
  },
);
