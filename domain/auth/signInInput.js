export const CODE_LENGTH = 6;

const NAME_AND_ADDRESS = /^(.*)[<([]([^<>()[\]]*@[^<>()[\]]*)[>)\]]$/;
const ADDRESS = /^[^\s@<>()[\],;:"]+@(?:[^\s@<>()[\],;:".]+\.)+[^\s@<>()[\],;:".]+$/;

/** Returns the one address in `text`, which may be pasted as "Name <address>", or null. */
export function extractEmail(text) {
  const line = text
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, "")
    .replace(/[‘’ʼ´′]/g, "'")
    .replace(/[“”]/g, '"')
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/^ |[ .,;]+$/g, "");
  const [, name = "", addressText = line] = line.match(NAME_AND_ADDRESS) ?? [];
  const address = addressText
    .trim()
    .replace(/^(["'])(.*)\1$/, "$2")
    .replace(/^mailto: ?([^?]*).*/, "$1");
  const hasOtherAddress = name.split(address).join("").includes("@");
  return ADDRESS.test(address) && !hasOtherAddress ? address : null;
}

/** Returns the digits of a typed or pasted code, such as "123 456" or "Your code is 123456". */
export function extractCode(text) {
  return text.match(/\b\d{6}\b/)?.[0] ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
