import { Circle, Path } from "react-native-svg";

import { convertMetersToPixels, projectCoordinate } from "./projection";

export default function Shapes({ circles, polylines, camera, viewport }) {
  function renderCircle(circle) {
    const { x, y } = projectCoordinate(circle, camera, viewport);
    return (
      <Circle
        key={circle.id}
        testID={`map-circle-${circle.id}`}
        cx={x}
        cy={y}
        r={convertMetersToPixels(circle.radiusM, circle.lat, camera)}
        fill={circle.fillColor}
        stroke={circle.strokeColor}
      />
    );
  }

  function renderPolyline({ id, coordinates, color, width = 4, isDashed }) {
    const commands = coordinates.map((coordinate, index) => {
      const { x, y } = projectCoordinate(coordinate, camera, viewport);
      return `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`;
    });
    return (
      <Path
        key={id}
        testID={`map-polyline-${id}`}
        d={commands.join("")}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={isDashed ? [width, width * 2.5] : undefined}
      />
    );
  }

  return (
    <>
      {circles.map(renderCircle)}
      {polylines.map(renderPolyline)}
    </>
  );
}
