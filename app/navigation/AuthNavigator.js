import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useStoredCodeRequest } from "../../hooks/auth/useCodeRequest";
import { useSchemeName } from "../../styles/theme";
import DeletedAccountScreen from "../screens/auth/DeletedAccountScreen";
import SignInCodeScreen from "../screens/auth/SignInCodeScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import { NAVIGATION_THEMES } from "./navigationTheme";
import { renderScreen } from "./screenLayouts";

const Stack = createNativeStackNavigator();

export default function AuthNavigator() {
  const schemeName = useSchemeName();
  const { isLoading, codeRequest } = useStoredCodeRequest();
  if (isLoading) return null;

  const routes = [{ name: "SignIn" }, codeRequest && { name: "SignInCode", params: codeRequest }];
  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[schemeName]}
      initialState={{ routes: routes.filter(Boolean) }}
    >
      <Stack.Navigator
        screenLayout={renderScreen}
        screenOptions={{ headerShown: false, title: "Sign in" }}
      >
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="DeletedAccount" component={DeletedAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
