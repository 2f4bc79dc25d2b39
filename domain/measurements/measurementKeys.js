const SIZE_KINDS = ["area", "length"];
const ALL_KINDS = [...SIZE_KINDS, "count"];

/** The rows of keys that a number pad lacks. A key inserts `text` into a line of one of `kinds`. */
export const MEASUREMENT_KEY_ROWS = [
  [
    { label: "Feet", text: "'", kinds: SIZE_KINDS },
    { label: "Inches", text: '"', kinds: SIZE_KINDS },
    { label: "Times", text: " x ", kinds: ALL_KINDS },
    { label: "Plus", text: " + ", kinds: ALL_KINDS },
    { label: "Minus", text: " - ", kinds: ALL_KINDS },
    { label: "Squares", text: " sq", kinds: ["area"] },
  ],
  [
    { label: "Opening bracket", text: "(", kinds: SIZE_KINDS },
    { label: "Closing bracket", text: ")", kinds: SIZE_KINDS },
    { label: "Divided by", text: "/", kinds: SIZE_KINDS },
    { label: "Space", text: " ", caption: "space", kinds: SIZE_KINDS },
    { label: "Metres", text: " m", kinds: SIZE_KINDS },
  ],
];
