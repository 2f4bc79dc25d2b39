// A mail scanner encodes a link into its own URL, and a forwarded mail nests them.
const MAX_WRAPPER_DEPTH = 4;

const BASE64_URL_DIGITS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_";

/** Decode to one character a byte. Unlike atob, it accepts text that was cut short. */
function decodeBase64Url(text) {
  const digits = [...text.replaceAll("+", "-").replaceAll("/", "_")];
  const bits = digits.map((digit) => BASE64_URL_DIGITS.indexOf(digit).toString(2).padStart(6, "0"));
  const bytes = bits.join("").match(/.{8}/g) ?? [];
  return bytes.map((byte) => String.fromCharCode(parseInt(byte, 2))).join("");
}

function decodeProofpointV2(url) {
  return url.replaceAll("-", "%").replaceAll("_", "/");
}

/** Each "*" in url stands for one character of encodedCharacters, and "**A" for two or more. */
function decodeProofpointV3(url, encodedCharacters) {
  const characters = [...decodeBase64Url(encodedCharacters)];
  return url.replace(/\*(?:\*([\w-]))?/g, (_, lengthDigit) => {
    const runLength = lengthDigit ? BASE64_URL_DIGITS.indexOf(lengthDigit) + 2 : 1;
    return characters.splice(0, runLength).join("");
  });
}

// The wrappers with an encoding of their own. Most others only percent-encode the link.
const WRAPPERS = [
  { pattern: /urldefense\.[a-z.]+\/v2\/url\?u=([\w.-]+)/gi, decodeUrl: decodeProofpointV2 },
  { pattern: /urldefense\.[a-z.]+\/v3\/__(\S+?)__;([\w-]*)!/gi, decodeUrl: decodeProofpointV3 },
  { pattern: /protection\.sophos\.com\/?\?\S*?\bu=([\w+/-]+)/gi, decodeUrl: decodeBase64Url },
];

function unwrapOnce(text) {
  return WRAPPERS.reduce(
    (unwrappedText, { pattern, decodeUrl }) =>
      unwrappedText.replace(pattern, (_, ...groups) => ` ${decodeUrl(...groups)} `),
    text.replace(/%[2-7][0-9a-f]/gi, decodeURIComponent),
  );
}

/** Decode every link in text that a mail scanner has wrapped. */
export function unwrapLinks(text) {
  let unwrappedText = text;
  for (let depth = 0; depth < MAX_WRAPPER_DEPTH; depth += 1) {
    unwrappedText = unwrapOnce(unwrappedText);
  }
  return unwrappedText;
}
