import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { WEATHER_CONDITIONS } from "../../constants/autocomplete";
import { SPACING } from "../../styles/theme";
import { formatWeather, WEATHER_RULES } from "../../domain/dailyReports/formatWeather";
import ChipField from "../form/ChipField";
import FieldsSheet from "../form/FieldsSheet";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";

const CONDITION_OPTIONS = WEATHER_CONDITIONS.map(({ summary, icon }) => ({
  value: summary,
  label: summary,
  icon,
}));
const PRECIPITATION_OPTIONS = [
  { value: false, label: "Dry" },
  { value: true, label: "Rain or snow fell" },
];

function impliesPrecipitation(summary) {
  return WEATHER_CONDITIONS.some((condition) => condition.summary === summary && condition.precip);
}

function getWeatherFields({ tempC, windKph }) {
  return [
    {
      name: "tempC",
      type: "number",
      label: `Temperature (${tempC.unitLabel})`,
      rule: tempC,
      autoFocus: true,
    },
    { name: "windKph", type: "number", label: `Wind (${windKph.unitLabel})`, rule: windKph },
    {
      name: "precip",
      type: "segments",
      label: "Precipitation",
      options: PRECIPITATION_OPTIONS,
      isClearable: true,
    },
  ];
}

export default function WeatherCard({ weather, units, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function selectCondition(summary) {
    // A dry condition does not say that the whole day was dry.
    onChange(impliesPrecipitation(summary) ? { summary, precip: true } : { summary });
  }

  return (
    <Card layout="flush">
      <ListRow
        icon="partly-sunny-outline"
        title="Weather"
        subtitle={formatWeather(weather, units) || "Temperature, wind, precipitation"}
        onPress={() => setIsSheetOpen(true)}
      />
      <View style={styles.chips}>
        <ChipField options={CONDITION_OPTIONS} value={weather.summary} onChange={selectCondition} />
      </View>
      {isSheetOpen && (
        <FieldsSheet
          title="Weather"
          descriptors={getWeatherFields(WEATHER_RULES[units])}
          values={weather}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.md },
});
