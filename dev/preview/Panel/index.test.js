import { fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import Panel from ".";
import createFakeAdapters from "../../fakes/createFakeAdapters";
import useInbox from "./useInbox";

jest.mock("./useInbox");

function renderPanel({ width = 1200, buildPushes = () => [] } = {}) {
  const adapters = createFakeAdapters();
  const pushes = buildPushes(adapters.notifications.getToken());
  useInbox.mockImplementation((path) => (path === "/pushes" ? pushes : []));
  jest.spyOn(Dimensions, "get").mockReturnValue({ width, height: 900 });
  render(<Panel adapters={adapters} />);
  return adapters;
}

test("renders nothing in a phone-sized window", () => {
  renderPanel({ width: 390 });
  expect(screen.toJSON()).toBeNull();
});

test("takes the phone offline", () => {
  const { connectivity } = renderPanel();
  fireEvent(screen.getByLabelText("Airplane mode"), "valueChange", true);
  expect(connectivity.isConnected()).toBe(false);
});

test("offers a tap only on the push for this phone", () => {
  const { notifications } = renderPanel({
    buildPushes: (token) => [
      { to: "other-token", data: { taskId: "t1" }, at: 0 },
      { to: token, data: { taskId: "t2" }, at: 0 },
    ],
  });
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  fireEvent.press(screen.getByText("Tap notification"));
  expect(listener.mock.calls).toEqual([[{ taskId: "t2" }]]);
});
