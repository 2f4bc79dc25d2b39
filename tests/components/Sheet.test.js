import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import Sheet from "../../components/ui/Sheet";

const Stack = createNativeStackNavigator();

// A native modal is outside its screen's view, so a hidden screen does not hide it.
const querySheet = () => screen.queryByText("Open line", { includeHiddenElements: true });

function renderCoveredSheet() {
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: "Editor" }, { name: "Report" }] }}
    >
      <Stack.Navigator>
        <Stack.Screen name="Editor">
          {() => <Sheet title="Open line" onClose={jest.fn()} />}
        </Stack.Screen>
        <Stack.Screen name="Report">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return navigationRef;
}

test("a sheet is not shown while another screen covers its own", () => {
  renderCoveredSheet();

  expect(querySheet()).toBeNull();
});

test("a covered sheet is shown on returning to its screen", async () => {
  const navigationRef = renderCoveredSheet();

  await act(async () => navigationRef.goBack());

  expect(querySheet()).toBeOnTheScreen();
});
