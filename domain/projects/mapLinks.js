const LINK = /(?:https?:\/\/|geo:|\.[a-z]{2,}\/)\S*/i;
const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER}[,~_][ +]*${NUMBER}(?=$|[/?&#,;_(]|[ +]\()`;
// In order of preference. A greedy prefix selects the last match, which is the selected place.
const PIN_PATTERNS = [
  `.*!3d${NUMBER}!4d${NUMBER}`,
  `[?&]m?lat=${NUMBER}&m?(?:lon|lng)=${NUMBER}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate|to|sp)=(?:loc:|ll\.|point\.)?${PAIR}`,
  `/(?:place|search|dir/[^/]*)/${PAIR}/?(?:$|[@?]|data=)`,
];
const CENTER_PATTERNS = [
  `(?:@|[?&](?:ll|center|cp|map|viewpoint)=)${PAIR}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
  String.raw`^geo:(?!0,0\?)${PAIR}`,
];
// The centre of a map that shows a named place or a route can be far from the site.
const NAMED_PLACE = /\/(?:place|search|dir)\/[^@?]|\/(?:node|way|relation)\/|[?&]route=/;

export function findLink(text) {
  return text.match(LINK)?.[0] ?? null;
}

/** Returns [latitude, longitude] of the link's pin or, if it marks nothing, of its centre; or null. */
export function findLinkPosition(link) {
  const decodedLink = link
    .toLowerCase()
    .replace(/%[2-7][0-9a-f]/g, decodeURIComponent)
    .replace(/[.,;)>]+$/, "");
  const patterns = NAMED_PLACE.test(decodedLink)
    ? PIN_PATTERNS
    : [...PIN_PATTERNS, ...CENTER_PATTERNS];
  const match = patterns.map((pattern) => decodedLink.match(pattern)).find(Boolean);
  return match ? match.slice(1, 3) : null;
}
