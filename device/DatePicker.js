import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet } from "react-native";
import Sheet from "../components/ui/Sheet";
import { getDeviceDay, parseDeviceTime } from "../utils/formatDate";

// The library's Android component reopens its dialog whenever a callback's identity changes.
function AndroidDateDialog(props) {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open({ mode: "date", ...props }));
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss("date");
    };
  }, []);
  return null;
}

/** Is open while mounted. Dates are "YYYY-MM-DD". A choice calls `onChange`, then `onClose`. */
export default function DatePicker({ value, maximumDate, onChange, onClose }) {
  const pickerProps = {
    value: parseDeviceTime(value),
    maximumDate: maximumDate ? parseDeviceTime(`${maximumDate}T23:59:59`) : undefined,
    onValueChange(_event, date) {
      onChange(getDeviceDay(date));
      onClose();
    },
  };

  if (Platform.OS === "android") return <AndroidDateDialog {...pickerProps} onDismiss={onClose} />;
  return (
    <Sheet title="Choose a date" onClose={onClose}>
      <DateTimePicker {...pickerProps} mode="date" display="inline" style={styles.calendar} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
