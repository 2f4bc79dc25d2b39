import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { fireEvent, render, screen } from "@testing-library/react-native";

import ToastProvider from "../../app/ToastProvider";
import Button from "../../components/ui/Button";
import FloatingButton from "../../components/ui/FloatingButton";
import Footer from "../../components/ui/Footer";
import { useToast } from "../../hooks/useToast";
import { pressControl } from "../support/userActions";

function DeleteButton() {
  const showToast = useToast();
  return <Button label="Delete" onPress={() => showToast({ message: "Deleted" })} />;
}

test("a toast is above a footer of several rows", async () => {
  render(
    <ToastProvider>
      <Footer>
        <DeleteButton />
      </Footer>
    </ToastProvider>,
  );
  fireEvent(screen.getByText("Delete"), "layout", { nativeEvent: { layout: { height: 200 } } });

  await pressControl("Delete");

  expect(screen.getByTestId("toast")).toHaveStyle({ bottom: 212 });
});

test("a toast is above a floating button that is above a tab bar", async () => {
  render(
    <ToastProvider>
      <BottomTabBarHeightContext value={60}>
        <DeleteButton />
        <FloatingButton label="New" />
      </BottomTabBarHeightContext>
    </ToastProvider>,
  );
  fireEvent(screen.getByText("New"), "layout", { nativeEvent: { layout: { height: 52 } } });

  await pressControl("Delete");

  expect(screen.getByTestId("toast")).toHaveStyle({ bottom: 140 });
});
