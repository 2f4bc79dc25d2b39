import { formatCount } from "../measurements/formatQuantity";

const EMPTY_RATING = { condition: null, remainingLifeYears: null };

export function getSectionRating({ sectionRatings }, roofSectionId) {
  const rating = sectionRatings.find((other) => other.roofSectionId === roofSectionId);
  return { roofSectionId, ...EMPTY_RATING, ...rating };
}

/** Assigns `changes` to a rating in an immer draft of an inspection. An empty rating is removed. */
export function rateSection(inspection, roofSectionId, changes) {
  const rating = { ...getSectionRating(inspection, roofSectionId), ...changes };
  const isEmpty = rating.condition === null && rating.remainingLifeYears === null;
  inspection.sectionRatings = [
    ...inspection.sectionRatings.filter((other) => other.roofSectionId !== roofSectionId),
    ...(isEmpty ? [] : [rating]),
  ];
}

export function getUnratedSections(inspection, sections) {
  return sections.filter(({ id }) => !getSectionRating(inspection, id).condition);
}

/** "8 years left", or "" if `remainingLifeYears` is null. */
export function describeRemainingLife({ remainingLifeYears }) {
  return remainingLifeYears === null ? "" : `${formatCount(remainingLifeYears, "year")} left`;
}
