import buildGpx from "./buildGpx";

const AT = Date.UTC(2027, 0, 13, 9);
const POINT = { at: AT, lat: 42.3671, lng: -71.1057, isAfterGap: false };

test("writes a point with its position and UTC time", () => {
  expect(buildGpx({ name: "Route", points: [POINT] })).toContain(
    '<trkpt lat="42.367100" lon="-71.105700"><time>2027-01-13T09:00:00.000Z</time></trkpt>',
  );
});

test("starts a segment after a gap", () => {
  const gpx = buildGpx({
    name: "Route",
    points: [POINT, { ...POINT, isAfterGap: true }],
  });

  expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
});

test("escapes markup and drops control characters in a stop's name", () => {
  const stop = { lat: 1, lng: 2, from: AT, name: "R&D <lab>\u0007 🔧" };

  expect(buildGpx({ name: "Route", points: [], stops: [stop] })).toContain(
    "<name>R&amp;D &lt;lab&gt; 🔧</name>",
  );
});
