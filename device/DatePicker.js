import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import Button from "../components/ui/Button";
import Sheet from "../components/ui/Sheet";
import { getDeviceDay, parseDeviceTime } from "../utils/formatDate";

// The library's Android component reopens its dialog whenever a callback's identity changes.
function AndroidDateDialog({ onConfirm, onClose, ...props }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...props,
      mode: "date",
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss("date");
    };
  }, []);
  return null;
}

// The calendar also changes its value when its month and year wheels move, so a button confirms.
function IosDateSheet({ value, maximumDate, onConfirm, onClose }) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet
      title="Choose a date"
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const PlatformPicker = Platform.select({ ios: IosDateSheet, android: AndroidDateDialog });

/** Is open while mounted. Dates are "YYYY-MM-DD". A choice calls `onChange`, then `onClose`. */
export default function DatePicker({ value, maximumDate, onChange, onClose }) {
  function confirmDate(date) {
    onChange(getDeviceDay(date));
    onClose();
  }

  return (
    <PlatformPicker
      value={parseDeviceTime(value)}
      maximumDate={maximumDate ? parseDeviceTime(`${maximumDate}T23:59:59`) : undefined}
      onConfirm={confirmDate}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
