/** The key that identifies a line while others are added or removed. The API makes `id` optional. */
export function getLineKey(line, index) {
  return line.id ?? index;
}

export function findLineIndex(lines, lineKey) {
  return lines.findIndex((line, index) => getLineKey(line, index) === lineKey);
}
