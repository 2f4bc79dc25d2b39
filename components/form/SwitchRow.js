import { Switch } from "react-native";

import { useColors } from "../../styles/theme";
import ListRow from "../ui/ListRow";

export default function SwitchRow({ title, subtitle, icon, value, onChange, isDisabled }) {
  const colors = useColors();
  const toggle = (
    <Switch
      aria-label={title}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={12}
      trackColor={{ false: colors.control, true: colors.primary }}
      ios_backgroundColor={colors.control}
      thumbColor={colors.white}
      activeThumbColor={colors.white}
    />
  );
  return <ListRow icon={icon} title={title} subtitle={subtitle} trailing={toggle} />;
}
