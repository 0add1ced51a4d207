export const GPX_MIME_TYPE = "application/gpx+xml";

const XML_ENTITIES = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&apos;",
};
// XML 1.0 has no way to write these characters, even escaped.
const FORBIDDEN_CHARACTERS =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/**
 * Returns a GPX 1.1 document. Each of `stops` (`{ lat, lng, from, name }`) is a
 * waypoint, and a point with `isAfterGap` starts a new segment.
 */
export default function buildGpx({ name, points, stops = [] }) {
  const pointLines = points.flatMap((point, index) => [
    ...(point.isAfterGap && index > 0 ? ["    </trkseg>", "    <trkseg>"] : []),
    `      <trkpt ${formatPosition(point)}>${formatTime(point.at)}</trkpt>`,
  ]);

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Crewline" xmlns="http://www.topografix.com/GPX/1/1">',
    ...stops.map(
      (stop) =>
        `  <wpt ${formatPosition(stop)}>${formatTime(stop.from)}${formatName(stop.name)}</wpt>`,
    ),
    "  <trk>",
    `    ${formatName(name)}`,
    "    <trkseg>",
    ...pointLines,
    "    </trkseg>",
    "  </trk>",
    "</gpx>",
    "",
  ].join("\n");
}

// toFixed avoids the exponent that String gives near the equator and the prime meridian.
function formatPosition({ lat, lng }) {
  return `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;
}

function formatTime(instantMs) {
  return `<time>${new Date(instantMs).toISOString()}</time>`;
}

function formatName(name) {
  const text = name
    .replace(FORBIDDEN_CHARACTERS, "")
    .replace(/[&<>"']/g, (character) => XML_ENTITIES[character]);
  return `<name>${text}</name>`;
}
