import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";

import HeaderTitle from "../../components/ui/HeaderTitle";
import IconButton from "../../components/ui/IconButton";
import { ColorSchemeContext, useSchemeName } from "../../styles/theme";

/** Sets the native header. `right` is an element, such as an IconButton or a SaveIndicator. */
export function useScreenHeader({ title, subtitle, right }) {
  const navigation = useNavigation();
  const schemeName = useSchemeName();

  useLayoutEffect(() => {
    // The header renders outside the screen, so it does not inherit a forced colour scheme.
    const applyScheme = (element) => (
      <ColorSchemeContext value={schemeName}>{element}</ColorSchemeContext>
    );
    const actionKind = right && right.type !== IconButton ? "text" : "icon";
    navigation.setOptions({
      title,
      headerTitle: () =>
        applyScheme(<HeaderTitle title={title} subtitle={subtitle} actionKind={actionKind} />),
      headerRight: right ? () => applyScheme(right) : undefined,
    });
  }, [navigation, schemeName, title, subtitle, right]);
}
