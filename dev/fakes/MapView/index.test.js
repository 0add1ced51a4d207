import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import MapView from ".";

const POINT = { lat: 42.3671, lng: -71.1058 };

test("passes a longPress event to onLongPress", () => {
  const onLongPress = jest.fn();
  render(
    <MapView testID="map" initialRegion={POINT} onLongPress={onLongPress} />,
  );
  fireEvent(screen.getByTestId("map"), "longPress", POINT);
  expect(onLongPress).toHaveBeenCalledWith(POINT);
});

test.each([
  ["press", "onPress"],
  ["dragEnd", "onDragEnd"],
])("passes a marker's %s event to its %s", (eventName, handlerName) => {
  const marker = {
    id: "a",
    ...POINT,
    accessibilityLabel: "Stop 1",
    [handlerName]: jest.fn(),
  };
  render(<MapView initialRegion={POINT} markers={[marker]} />);
  fireEvent(screen.getByLabelText("Stop 1"), eventName, POINT);
  expect(marker[handlerName]).toHaveBeenCalledTimes(1);
});

test("reports the region after centerOn", () => {
  const ref = createRef();
  const onRegionChange = jest.fn();
  render(
    <MapView ref={ref} initialRegion={POINT} onRegionChange={onRegionChange} />,
  );
  act(() => ref.current.centerOn({ lat: 51.5, lng: -0.1 }));
  expect(onRegionChange.mock.lastCall[0]).toMatchObject({
    lat: expect.closeTo(51.5),
    lng: expect.closeTo(-0.1),
  });
});
