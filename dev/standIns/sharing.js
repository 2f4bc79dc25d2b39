import { updateSettings } from "../settings";
import { showSystemNotice } from "./systemUi";

export const clipboard = {
  async setText(text) {
    updateSettings({ clipboardText: text });
    await navigator.clipboard
      .writeText(text)
      .catch((error) => console.warn(`the browser refused clipboard access: ${error.message}`));
  },
};

/** Replaces the share sheet: text goes to the clipboard, and a file is downloaded. */
export function createSharingService(files) {
  function downloadFile(path) {
    const anchor = document.createElement("a");
    Object.assign(anchor, { href: files.getUri(path), download: path.split("/").pop() });
    anchor.click();
  }

  return {
    async shareText({ message }) {
      updateSettings({ sharedText: message });
      await clipboard.setText(message);
      showSystemNotice(`Copied to the clipboard:\n${message}`);
    },
    shareFile: async ({ path }) => downloadFile(path),
    shareFiles: async ({ paths }) => paths.forEach(downloadFile),
  };
}
