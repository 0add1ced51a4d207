import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Text } from "react-native";
import NativeMapView, { Marker, Polyline } from "react-native-maps";

import MapView from ".";

jest.mock("react-native-maps", () => {
  const { Component } = require("react");
  class MockMapView extends Component {
    animateCamera = jest.fn();
    animateToRegion = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: MockMapView,
    Circle: "Circle",
    Marker: "Marker",
    Polyline: "Polyline",
  };
});

const POINT = { lat: 42.36, lng: -71.1 };
const COORDINATE = { latitude: 42.36, longitude: -71.1 };

const getNativeMap = () => screen.UNSAFE_getByType(NativeMapView);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("opens on a region that contains initialCoordinates", () => {
  render(
    <MapView
      initialCoordinates={[
        { lat: 42, lng: -72 },
        { lat: 43, lng: -70 },
      ]}
    />,
  );
  expect(getNativeMap().props.initialRegion).toEqual({
    latitude: 42.5,
    longitude: -71,
    latitudeDelta: 1.4,
    longitudeDelta: 2.8,
  });
});

test("defers a camera command until the map is ready", () => {
  const ref = createRef();
  render(<MapView ref={ref} />);
  const { instance, props } = getNativeMap();
  ref.current.centerOn(POINT);
  expect(instance.animateCamera).not.toHaveBeenCalled();
  act(() => props.onMapReady());
  expect(instance.animateCamera).toHaveBeenCalledWith({ center: COORDINATE });
});

test("defers a padding change until the map is ready", () => {
  render(<MapView padding={{ bottom: 0 }} />);
  screen.rerender(<MapView padding={{ bottom: 120 }} />);
  expect(getNativeMap().props.mapPadding.bottom).toBe(0);
  act(() => getNativeMap().props.onMapReady());
  expect(getNativeMap().props.mapPadding.bottom).toBe(120);
});

test("defers a camera command again after a theme change recreates the map", () => {
  const ref = createRef();
  render(<MapView ref={ref} />);
  act(() => getNativeMap().props.onMapReady());
  screen.rerender(<MapView ref={ref} isDark />);
  ref.current.centerOn(POINT);
  expect(getNativeMap().instance.animateCamera).not.toHaveBeenCalled();
});

test("reports a long press as lat and lng", () => {
  const onLongPress = jest.fn();
  render(<MapView onLongPress={onLongPress} />);
  getNativeMap().props.onLongPress({ nativeEvent: { coordinate: COORDINATE } });
  expect(onLongPress).toHaveBeenCalledWith(POINT);
});

test("does not report a marker press as a map press", () => {
  const onPress = jest.fn();
  render(<MapView onPress={onPress} />);
  getNativeMap().props.onPress({
    nativeEvent: { action: "marker-press", coordinate: COORDINATE },
  });
  expect(onPress).not.toHaveBeenCalled();
});

test("leaves liteMode unset on a dark preview", () => {
  render(<MapView isDark isInteractive={false} />);
  expect(getNativeMap().props).toMatchObject({
    userInterfaceStyle: "dark",
    liteMode: undefined,
  });
});

test("dashes only the polylines that set isDashed", () => {
  const coordinates = [POINT, POINT];
  render(
    <MapView
      polylines={[
        { id: "a", coordinates },
        { id: "b", coordinates, isDashed: true },
      ]}
    />,
  );
  const patterns = screen
    .UNSAFE_getAllByType(Polyline)
    .map(({ props }) => props.lineDashPattern);
  expect(patterns).toEqual([undefined, [8, 8]]);
});

test("redraws a marker only for a short time after its view changes", () => {
  const renderMap = (label) => (
    <MapView markers={[{ id: "a", ...POINT, view: <Text>{label}</Text> }]} />
  );
  const isTracking = () =>
    screen.UNSAFE_getByType(Marker).props.tracksViewChanges;
  render(renderMap("1"));
  act(() => jest.runOnlyPendingTimers());
  expect(isTracking()).toBe(false);
  screen.rerender(renderMap("2"));
  expect(isTracking()).toBe(true);
});
