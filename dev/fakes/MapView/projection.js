// Web Mercator. A world point has x and y in 0..1; a camera is a world point with a `scale`
// in pixels per world unit; a viewport is { width, height, centerX, centerY } in pixels.

const EQUATOR_LENGTH_M = 40_075_016.686;
const MIN_SCALE = 256;
const MAX_SCALE = 256 * 2 ** 20;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);
const clampScale = (scale) => clampValue(scale, MIN_SCALE, MAX_SCALE);

export function toWorldPoint({ lat, lng }) {
  const mercatorY = Math.asinh(Math.tan(toRadians(clampValue(lat, -85, 85))));
  return { x: lng / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI) };
}

function fromWorldPoint({ x, y }) {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

export function createViewport(
  { width, height },
  { top = 0, right = 0, bottom = 0, left = 0 } = {},
) {
  const innerWidth = Math.max(width - left - right, 1);
  const innerHeight = Math.max(height - top - bottom, 1);
  return {
    width,
    height,
    innerWidth,
    innerHeight,
    centerX: left + innerWidth / 2,
    centerY: top + innerHeight / 2,
  };
}

export function projectCoordinate(coordinate, camera, viewport) {
  const { x, y } = toWorldPoint(coordinate);
  return {
    x: viewport.centerX + (x - camera.x) * camera.scale,
    y: viewport.centerY + (y - camera.y) * camera.scale,
  };
}

export function unprojectPixel({ x, y }, camera, viewport) {
  return fromWorldPoint({
    x: camera.x + (x - viewport.centerX) / camera.scale,
    y: camera.y + (y - viewport.centerY) / camera.scale,
  });
}

export function convertMetersToPixels(distanceM, lat, camera) {
  return (
    (distanceM * camera.scale) / (EQUATOR_LENGTH_M * Math.cos(toRadians(lat)))
  );
}

/** Returns the closest camera that shows the whole region inside the viewport's padding. */
export function fitRegion(
  { lat, lng, latDelta, lngDelta = latDelta },
  viewport,
) {
  const northWest = toWorldPoint({
    lat: lat + latDelta / 2,
    lng: lng - lngDelta / 2,
  });
  const southEast = toWorldPoint({
    lat: lat - latDelta / 2,
    lng: lng + lngDelta / 2,
  });
  const scale = Math.min(
    viewport.innerWidth / (southEast.x - northWest.x),
    viewport.innerHeight / (southEast.y - northWest.y),
  );
  return { ...toWorldPoint({ lat, lng }), scale: clampScale(scale) };
}

export function getVisibleRegion(camera, viewport) {
  const halfHeight = viewport.innerHeight / 2 / camera.scale;
  const north = fromWorldPoint({ x: camera.x, y: camera.y - halfHeight });
  const south = fromWorldPoint({ x: camera.x, y: camera.y + halfHeight });
  return {
    ...fromWorldPoint(camera),
    latDelta: north.lat - south.lat,
    lngDelta: (viewport.innerWidth / camera.scale) * 360,
  };
}

export function panCamera(camera, { dx, dy }) {
  return {
    ...camera,
    x: camera.x - dx / camera.scale,
    y: camera.y - dy / camera.scale,
  };
}

/** Multiplies the scale by factor and keeps the coordinate under pixel in place. */
export function zoomCamera(camera, factor, pixel, viewport) {
  const scale = clampScale(camera.scale * factor);
  const shiftPerPixel = 1 / camera.scale - 1 / scale;
  return {
    x: camera.x + (pixel.x - viewport.centerX) * shiftPerPixel,
    y: camera.y + (pixel.y - viewport.centerY) * shiftPerPixel,
    scale,
  };
}
