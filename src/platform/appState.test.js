import { AppState } from "react-native";

import appState from "./appState";

function emitStates(states) {
  const listener = jest.fn();
  AppState.currentState = "active";
  appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => handleChange(state));
  return listener.mock.calls.flat();
}

test("ignores the inactive state of a permission prompt", () => {
  expect(emitStates(["inactive", "active"])).toEqual([]);
});

test("reports leaving and returning once each", () => {
  expect(emitStates(["inactive", "background", "inactive", "active"])).toEqual([
    false,
    true,
  ]);
});
