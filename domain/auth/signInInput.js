export const CODE_LENGTH = 6;

/** Returns the one address in `text`, which may be pasted as "Name <address>", or null. */
export function extractEmail(text) {
  const visibleText = text
    .replace(/[\u200b-\u200f\ufeff]/g, "")
    .trim()
    .toLowerCase();
  const address = (visibleText.match(/^[^<]*<(.*)>$/)?.[1] ?? visibleText).replace(
    /^mailto:|[.,;]$/g,
    "",
  );
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(address) ? address : null;
}

/** Returns the digits of a typed or pasted code, such as "123 456" or "Your code is 123456". */
export function extractCode(text) {
  return text.match(/\b\d{6}\b/)?.[0] ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
