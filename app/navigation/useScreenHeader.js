import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";

import HeaderTitle from "../../components/ui/HeaderTitle";

/** Sets the native header. `right` is an element, such as an IconButton or a SaveIndicator. */
export function useScreenHeader({ title, subtitle, right }) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: () => <HeaderTitle title={title} subtitle={subtitle} />,
      headerRight: right ? () => right : undefined,
    });
  }, [navigation, title, subtitle, right]);
}
