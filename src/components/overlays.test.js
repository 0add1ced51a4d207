import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createInstance } from "i18next";
import { I18nextProvider } from "react-i18next";
import { BackHandler, Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";

import common from "~/i18n/locales/en/common.json";
import { ThemeProvider } from "~/theme";

import Button from "./Button";
import FeedbackProvider, { useConfirm, useToast } from "./FeedbackProvider";
import Toast from "./FeedbackProvider/Toast";
import OptionSheet from "./OptionSheet";
import Screen from "./Screen";

const i18n = createInstance();
i18n.init({ lng: "en", resources: { en: { translation: { common } } } });

function renderWithProviders(element) {
  render(
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <FeedbackProvider>{element}</FeedbackProvider>
      </ThemeProvider>
    </I18nextProvider>,
  );
}

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast("Saved")} />;
}

function DeleteButton({ onAnswer }) {
  const confirm = useConfirm();
  const askToDelete = async () =>
    onAnswer(
      await confirm({ title: "Delete this task?", confirmLabel: "Delete" }),
    );

  return <Button label="Remove task" onPress={askToDelete} />;
}

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s resolves confirm to %s", async (name, isConfirmed) => {
  const onAnswer = jest.fn();
  renderWithProviders(<DeleteButton onAnswer={onAnswer} />);

  fireEvent.press(screen.getByRole("button", { name: "Remove task" }));
  fireEvent.press(await screen.findByRole("button", { name }));
  await screen.findByRole("button", { name: "Remove task", busy: false });

  expect(onAnswer).toHaveBeenCalledWith(isConfirmed);
});

test("shows a toast above the open keyboard", () => {
  const keyboardState = { isVisible: true, height: 300 };
  useKeyboardState.mockImplementationOnce((selectValue) =>
    selectValue(keyboardState),
  );

  renderWithProviders(<Toast text="Saved" onDismiss={jest.fn()} />);

  const { wrapperStyle } = screen.UNSAFE_getByType(Snackbar).props;
  expect(wrapperStyle.paddingBottom).toBeGreaterThan(keyboardState.height);
});

test("a button shows no spinner while its confirmation is open", async () => {
  renderWithProviders(<DeleteButton onAnswer={jest.fn()} />);

  fireEvent.press(screen.getByText("Remove task"));
  await screen.findByText("Delete this task?");

  expect(
    screen.getByLabelText("Remove task", { includeHiddenElements: true }),
  ).not.toBeBusy();
});

test("shows a toast above a tall footer", () => {
  renderWithProviders(<Screen footer={<SaveButton />} />);
  fireEvent(screen.getByText("Save"), "layout", {
    nativeEvent: { layout: { height: 140 } },
  });

  fireEvent.press(screen.getByText("Save"));

  const { wrapperStyle } = screen.UNSAFE_getByType(Snackbar).props;
  expect(wrapperStyle.paddingBottom).toBe(140);
});

test("a toast moves to the top when a dialog opens", async () => {
  renderWithProviders(
    <>
      <SaveButton />
      <DeleteButton onAnswer={jest.fn()} />
    </>,
  );
  fireEvent.press(screen.getByText("Save"));

  fireEvent.press(screen.getByText("Remove task"));
  await screen.findByText("Delete this task?");

  expect(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).toEqual({
    top: 0,
    bottom: "auto",
  });
});

describe("on Android", () => {
  let platformProperty;

  beforeEach(() => {
    platformProperty = jest.replaceProperty(Platform, "OS", "android");
  });
  afterEach(() => platformProperty.restore());

  /** Resolves to whether the newest listener consumed the press, which stops the navigator's. */
  async function pressBack(addEventListener) {
    const [, listener] = addEventListener.mock.lastCall;
    let isConsumed;
    await act(async () => {
      isConsumed = listener();
    });
    return isConsumed;
  }

  test("back declines a confirmation instead of leaving the screen", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    const onAnswer = jest.fn();
    renderWithProviders(<DeleteButton onAnswer={onAnswer} />);
    fireEvent.press(screen.getByText("Remove task"));
    await screen.findByText("Delete this task?");

    expect(await pressBack(addEventListener)).toBe(true);
    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  test("back closes a sheet instead of leaving the screen", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    const onClose = jest.fn();
    renderWithProviders(
      <OptionSheet isOpen title="Assignee" options={[]} onClose={onClose} />,
    );
    await screen.findByText("Assignee");

    expect(await pressBack(addEventListener)).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("a dialog hides the screen from the screen reader until it closes", async () => {
    renderWithProviders(<DeleteButton onAnswer={jest.fn()} />);

    fireEvent.press(screen.getByText("Remove task"));
    const cancelButton = await screen.findByText("Cancel");
    expect(screen.queryByText("Remove task")).toBeNull();

    fireEvent.press(cancelButton);
    expect(
      await screen.findByRole("button", { name: "Remove task", busy: false }),
    ).toBeOnTheScreen();
  });
});

describe("OptionSheet", () => {
  const options = [
    { value: "maya", label: "Maya Reyes" },
    { value: "tom", label: "Tom Berg" },
  ];

  test("renders no option while closed", () => {
    renderWithProviders(<OptionSheet isOpen={false} options={options} />);
    expect(screen.queryByRole("radio")).toBeNull();
  });

  test("lists only the options that match the search", async () => {
    renderWithProviders(<OptionSheet isOpen isSearchable options={options} />);
    fireEvent.changeText(await screen.findByLabelText("Search"), "berg");
    expect(screen.getByRole("radio")).toHaveAccessibleName("Tom Berg");
  });

  test("passes the pressed option's value to onSelect", async () => {
    const onSelect = jest.fn();
    renderWithProviders(
      <OptionSheet
        isOpen
        options={options}
        onSelect={onSelect}
        onClose={jest.fn()}
      />,
    );
    fireEvent.press(await screen.findByRole("radio", { name: "Tom Berg" }));
    expect(onSelect).toHaveBeenCalledWith("tom");
  });
});
