import { render, screen } from "@testing-library/react-native";
import { GoogleMap } from "../../mobile/device/GoogleMap";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
}));

function mapWith({ lat = 40, onMarkerPress = () => undefined } = {}) {
  const point = { lat, lon: -96.7 };
  return (
    <GoogleMap
      initialRegion={{ ...point, latSpan: 1, lonSpan: 1 }}
      lines={[{ key: "tick", points: [point, { lat: 41, lon: -96.7 }], color: "black", width: 3 }]}
      markers={[{ kind: "user", key: "user", point, label: "Your position" }]}
      onMarkerPress={onMarkerPress}
    />
  );
}

function propsOf(type) {
  return screen.UNSAFE_getByType(type).props;
}

test.each(["Marker", "Polyline"])("an unchanged %s is not rendered again", (type) => {
  render(mapWith());
  const before = propsOf(type);

  screen.rerender(mapWith());

  expect(propsOf(type)).toBe(before);
});

test("a marker follows its point", () => {
  render(mapWith());

  screen.rerender(mapWith({ lat: 40.5 }));

  expect(propsOf("Marker").coordinate).toEqual({ latitude: 40.5, longitude: -96.7 });
});

test("a line follows its points", () => {
  render(mapWith());

  screen.rerender(mapWith({ lat: 40.5 }));

  expect(propsOf("Polyline").coordinates[0]).toEqual({ latitude: 40.5, longitude: -96.7 });
});

test("a tap on an unchanged marker reaches the newest handler", () => {
  const onMarkerPress = jest.fn();
  render(mapWith());
  screen.rerender(mapWith({ onMarkerPress }));

  propsOf("Marker").onPress();

  expect(onMarkerPress).toHaveBeenCalledWith(expect.objectContaining({ key: "user" }));
});
