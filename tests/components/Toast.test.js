import { fireEvent, render, screen } from "@testing-library/react-native";

import ToastProvider from "../../app/ToastProvider";
import Button from "../../components/ui/Button";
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
