const getAppVersion = (services) => services.system.getDeviceInfo().appVersion;

/** Get the headers that every request to the server carries, file transfers included. */
export function getVersionHeaders(services) {
  return { "X-App-Version": getAppVersion(services) };
}

function isEarlierVersion(version, otherVersion) {
  const otherNumbers = otherVersion.split(".");
  const differences = version.split(".").map((number, index) => number - otherNumbers[index]);
  return differences.find((difference) => difference !== 0) < 0;
}

/** Get the error code of a 426 reply, which says whether the app or the server needs the update. */
export function getUpdateErrorCode(services, responseHeaders) {
  const serverVersion = responseHeaders["x-server-version"];
  return serverVersion && isEarlierVersion(serverVersion, getAppVersion(services))
    ? "server_update_required"
    : "update_required";
}
