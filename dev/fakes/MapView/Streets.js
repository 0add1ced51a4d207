import { G, Path, Rect } from "react-native-svg";

const PALETTES = {
  light: {
    land: "#e6eaef",
    street: "#ffffff",
    avenue: "#ffffff",
    park: "#cfe8d3",
    water: "#c5def5",
  },
  dark: {
    land: "#1b2531",
    street: "#2a3745",
    avenue: "#364657",
    park: "#1b3a31",
    water: "#15324d",
  },
};

const ROTATION_DEGREES = -14;
const ROTATION_RADIANS = (ROTATION_DEGREES * Math.PI) / 180;
const MIN_BLOCK_SIZE_PX = 40;
// About 110 m at mid latitudes. Closer zoom levels enlarge blocks instead of subdividing them.
const MIN_BLOCK_WORLD_SIZE = 2 ** -18;
const AVENUE_INTERVAL = 4;

/** Returns a repeatable pseudo-random number in 0..1 for a block. */
function hashBlock(column, row) {
  const mixed = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

function listIndexes(center, radius) {
  const first = Math.floor(center - radius);
  return Array.from(
    { length: Math.ceil(radius * 2) + 2 },
    (_, offset) => first + offset,
  );
}

/** Builds SVG paths, relative to the camera, of an invented street grid fixed to the world. */
function buildPaths(camera, radiusPx) {
  const blockWorldSize = Math.max(
    2 ** Math.ceil(Math.log2(MIN_BLOCK_SIZE_PX / camera.scale)),
    MIN_BLOCK_WORLD_SIZE,
  );
  const blockPx = blockWorldSize * camera.scale;
  const [cos, sin] = [Math.cos(ROTATION_RADIANS), Math.sin(ROTATION_RADIANS)];
  const centerColumn = (camera.x * cos + camera.y * sin) / blockWorldSize;
  const centerRow = (camera.y * cos - camera.x * sin) / blockWorldSize;
  const rows = listIndexes(centerRow, radiusPx / blockPx);
  const getStreetKind = (index) =>
    index % AVENUE_INTERVAL === 0 ? "avenue" : "street";
  const paths = { street: "", avenue: "", park: "", water: "" };

  for (const row of rows) {
    paths[getStreetKind(row)] +=
      `M${-radiusPx} ${(row - centerRow) * blockPx}h${radiusPx * 2}`;
  }
  for (const column of listIndexes(centerColumn, radiusPx / blockPx)) {
    const x = (column - centerColumn) * blockPx;
    paths[getStreetKind(column)] += `M${x} ${-radiusPx}v${radiusPx * 2}`;
    for (const row of rows) {
      const block = `M${x} ${(row - centerRow) * blockPx}h${blockPx}v${blockPx}h${-blockPx}z`;
      if (
        hashBlock(column >> 1, row >> 1) < 0.06 ||
        hashBlock(row, column) < 0.02
      ) {
        paths.park += block;
      } else if (hashBlock(column, row) > 0.992) {
        paths.water += block;
      }
    }
  }
  return { paths, streetWidth: Math.min(blockPx / 12, 14) };
}

export default function Streets({ camera, viewport, isDark }) {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const { width, height, centerX, centerY } = viewport;
  const radiusPx = Math.hypot(
    Math.max(centerX, width - centerX),
    Math.max(centerY, height - centerY),
  );
  const { paths, streetWidth } = buildPaths(camera, radiusPx);

  return (
    <>
      <Rect width={width} height={height} fill={palette.land} />
      <G
        transform={`translate(${centerX} ${centerY}) rotate(${ROTATION_DEGREES})`}
      >
        <Path d={paths.park} fill={palette.park} />
        <Path d={paths.water} fill={palette.water} />
        <Path
          d={paths.street}
          stroke={palette.street}
          strokeWidth={streetWidth}
        />
        <Path
          d={paths.avenue}
          stroke={palette.avenue}
          strokeWidth={streetWidth * 2.2}
        />
      </G>
    </>
  );
}
