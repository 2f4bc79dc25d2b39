export function convertPermission({ status, canAskAgain }) {
  return { status, canAskAgain };
}
