import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from "react";

import { getBoundingRegion } from "~/platform/MapView/regions";

import { fitRegion, getVisibleRegion, toWorldPoint } from "./projection";

/** Holds the fake map's camera, and exposes centerOn and fitToCoordinates on ref. */
export default function useCamera({
  ref,
  initialRegion,
  viewport,
  onRegionChange,
}) {
  // A region is refitted when the viewport changes; a camera set by a gesture is kept as it is.
  const [target, setTarget] = useState(initialRegion);
  const [isMoving, setIsMoving] = useState(false);
  const resolveCamera = (value) =>
    value.scale ? value : fitRegion(value, viewport);
  const camera = resolveCamera(target);

  function updateCamera(getNextCamera) {
    setTarget((previous) => getNextCamera(resolveCamera(previous)));
  }

  useImperativeHandle(ref, () => ({
    centerOn(region) {
      if (region.latDelta) {
        setTarget(region);
      } else {
        updateCamera(({ scale }) => ({ ...toWorldPoint(region), scale }));
      }
    },
    fitToCoordinates(coordinates) {
      if (coordinates.length > 0) {
        setTarget(getBoundingRegion(coordinates));
      }
    },
  }));

  const reportRegion = useEffectEvent(() =>
    onRegionChange?.(getVisibleRegion(camera, viewport)),
  );
  useEffect(() => {
    if (!isMoving) {
      reportRegion();
    }
  }, [
    camera.x,
    camera.y,
    camera.scale,
    viewport.width,
    viewport.height,
    isMoving,
  ]);

  return { camera, updateCamera, setIsMoving };
}
