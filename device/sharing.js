import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import MultipleShare from "react-native-share";
import { files } from "./files";

// A receiving app may read its files long after the sheet has closed, as a cloud drive does.
const COPY_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Create a directory that is named after the current time, and delete the expired ones. */
function createShareDirectory() {
  const parentDirectory = new Directory(Paths.cache, "shared");
  const directory = new Directory(parentDirectory, String(Date.now()));
  directory.create({ intermediates: true });
  for (const entry of parentDirectory.list()) {
    if (Date.now() - Number(entry.name) > COPY_RETENTION_MS) entry.delete();
  }
  return directory;
}

// expo-sharing takes one file. react-native-share takes several, but on Android only from the cache.
async function shareFiles({ paths, mimeType, title }) {
  const directory = createShareDirectory();
  const urls = [];
  for (const path of paths) {
    const source = new File(files.getUri(path));
    const copy = new File(directory, source.name);
    await source.copy(copy);
    urls.push(copy.uri);
  }
  await MultipleShare.open({ urls, type: mimeType, title, failOnCancel: false });
}

export const sharing = {
  shareText: ({ message, title }) => Share.share({ message, title }, { subject: title }),
  shareFile: ({ path, mimeType, title }) =>
    shareAsync(files.getUri(path), { mimeType, dialogTitle: title }),
  shareFiles,
};
