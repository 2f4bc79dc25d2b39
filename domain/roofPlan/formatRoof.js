import { LABELS } from "../../constants/catalog";
import { joinDetails } from "../measurements/formatQuantity";

const LETTER_COUNT = 26;

/** Returns "A" to "Z", then "AA", for the section at `index`. */
export function getSectionLetter(index) {
  const prefix = index < LETTER_COUNT ? "" : getSectionLetter(Math.floor(index / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode("A".charCodeAt(0) + (index % LETTER_COUNT));
}

/** Returns "A · Warehouse", or "Section A" for a section without a name. */
export function getSectionTitle(sections, section) {
  const letter = getSectionLetter(sections.findIndex(({ id }) => id === section.id));
  return section.name.trim() ? joinDetails(letter, section.name.trim()) : `Section ${letter}`;
}

export function getLandmarkTitle({ kind, label }) {
  return label.trim() || LABELS.landmarkKind[kind];
}
