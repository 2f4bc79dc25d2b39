import FilterChips from "../../../components/ui/FilterChips";
import { PHOTO_FILTERS } from "../../../constants/photos";
import { formatNumber } from "../../../domain/measurements/formatQuantity";

export default function PhotoFilterChips({ photoCount, value, onChange }) {
  const options = Object.entries(PHOTO_FILTERS).map(([filter, { label }]) => ({
    value: filter,
    label: filter === "all" && photoCount ? `${label} ${formatNumber(photoCount)}` : label,
  }));
  return <FilterChips label="Filter photos" options={options} value={value} onChange={onChange} />;
}
