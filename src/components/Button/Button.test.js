import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { ThemeProvider } from "~/theme";

import Button from ".";

function renderPendingButton() {
  let resolveSave;
  const onPress = jest.fn(
    () =>
      new Promise((resolve) => {
        resolveSave = resolve;
      }),
  );
  render(<Button label="Save" onPress={onPress} />, { wrapper: ThemeProvider });
  pressButton();
  return { onPress, finishSave: () => act(async () => resolveSave()) };
}

function pressButton() {
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
}

test("ignores a press while the promise of onPress is pending", () => {
  const { onPress } = renderPendingButton();
  pressButton();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("accepts a press after the promise of onPress settles", async () => {
  const { onPress, finishSave } = renderPendingButton();
  await finishSave();
  pressButton();
  expect(onPress).toHaveBeenCalledTimes(2);
});
