import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import MultipleShare from "react-native-share";
import { files } from "./files";

// expo-sharing takes one file. react-native-share takes several, but on Android only from the cache.
async function shareFiles({ paths, mimeType, title }) {
  const directory = new Directory(Paths.cache, "shared");
  if (directory.exists) directory.delete();
  directory.create();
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
