import FilterChips from "../../../components/ui/FilterChips";
import { PHOTO_FILTERS } from "../../../constants/photos";
import { formatNumber } from "../../../domain/measurements/formatQuantity";

const DELETED_OPTION = { value: "deleted", label: "Recently deleted" };

/** With `onOpenDeleted`, a last chip leads to the recently deleted photos. */
export default function PhotoFilterChips({ photoCount, value, onChange, onOpenDeleted }) {
  const options = Object.entries(PHOTO_FILTERS).map(([filter, { label }]) => ({
    value: filter,
    label: filter === "all" && photoCount ? `${label} ${formatNumber(photoCount)}` : label,
  }));
  return (
    <FilterChips
      label="Filter photos"
      options={onOpenDeleted ? [...options, DELETED_OPTION] : options}
      value={value}
      onChange={(filter) => (filter === DELETED_OPTION.value ? onOpenDeleted() : onChange(filter))}
    />
  );
}
