import { formatNumber, joinDetails } from "../measurements/formatQuantity";
import { convertToTypedValue, NUMBER_RULES } from "../form/numberInput";

/** The number rule of each weather field, by the user's units. */
export const WEATHER_RULES = {
  imperial: { tempC: NUMBER_RULES.fahrenheit, windKph: NUMBER_RULES.mph },
  metric: { tempC: NUMBER_RULES.celsius, windKph: NUMBER_RULES.kph },
};

function formatReading(value, rule) {
  return `${formatNumber(convertToTypedValue(value, rule), 1)} ${rule.unitLabel}`;
}

/** "Cloudy · 64 °F · Wind 12 mph", where `units` is "imperial" or "metric". */
export function formatWeather({ summary, tempC, windKph, precip }, units) {
  const rules = WEATHER_RULES[units];
  return joinDetails(
    summary,
    tempC !== null && formatReading(tempC, rules.tempC),
    windKph !== null && `Wind ${formatReading(windKph, rules.windKph)}`,
    precip !== null && (precip ? "Precipitation" : "Dry"),
  );
}
