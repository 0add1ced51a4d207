import { renderHook } from "@testing-library/react-native";

import useCamera from "./useCamera";

const FIX = { lat: 42.36, lng: -71.1 };
const TASK_PIN = { type: "task", lat: 42.38, lng: -71.12 };

/** Renders a loading map, and returns the means to change its state. */
function renderCamera() {
  const fitToCoordinates = jest.fn();
  const { result, rerender } = renderHook(useCamera, {
    initialProps: { pins: [], fix: FIX, isLoading: true },
  });
  result.current.mapRef.current = { fitToCoordinates };
  return {
    fitToCoordinates,
    setState: (state) =>
      rerender({ pins: [], fix: FIX, isLoading: false, ...state }),
  };
}

test("frames tasks that arrive after a load error", () => {
  const { fitToCoordinates, setState } = renderCamera();
  setState({ hasError: true });

  setState({ pins: [TASK_PIN] });

  expect(fitToCoordinates).toHaveBeenLastCalledWith([TASK_PIN, FIX]);
});

test("keeps the camera when a task is added to a loaded day", () => {
  const { fitToCoordinates, setState } = renderCamera();
  setState({ pins: [] });

  setState({ pins: [TASK_PIN] });

  expect(fitToCoordinates.mock.calls).toEqual([[[FIX]]]);
});
