import { formatNumber, joinDetails } from "./formatQuantity";

const KPH_PER_MPH = 1.609344;

/** "Cloudy · 64 °F · Wind 12 mph", where `units` is "imperial" or "metric". */
export function formatWeather({ summary, tempC, windKph, precip }, units) {
  const isMetric = units === "metric";
  const temperature = isMetric
    ? `${formatNumber(tempC, 1)} °C`
    : `${formatNumber(tempC * 1.8 + 32, 1)} °F`;
  const wind = isMetric
    ? `${formatNumber(windKph, 1)} km/h`
    : `${formatNumber(windKph / KPH_PER_MPH, 1)} mph`;
  return joinDetails(
    summary,
    tempC !== null && temperature,
    windKph !== null && `Wind ${wind}`,
    precip && "Precipitation",
  );
}
