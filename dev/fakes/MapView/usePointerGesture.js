import { useEffect, useRef } from "react";

const DRAG_THRESHOLD_PX = 5;
const LONG_PRESS_DELAY_MS = 500;
const PRIMARY_BUTTON = 0;

/** Returns the position of a DOM event relative to element. */
export function getLocalPixel({ clientX, clientY }, element) {
  const { left, top } = element.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Returns View props that classify a browser pointer sequence as a tap, a hold or a drag. */
export default function usePointerGesture({
  onTap,
  onHold,
  onDrag,
  onDragEnd,
}) {
  const gestureRef = useRef(null);

  useEffect(() => () => clearTimeout(gestureRef.current?.holdTimer), []);

  function endGesture() {
    const gesture = gestureRef.current;
    clearTimeout(gesture?.holdTimer);
    gestureRef.current = null;
    return gesture;
  }

  return {
    onPointerDown(event) {
      if (event.button !== PRIMARY_BUTTON) {
        return;
      }
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      const pixel = getLocalPixel(event, event.currentTarget);
      const holdTimer =
        onHold &&
        setTimeout(() => endGesture() && onHold(pixel), LONG_PRESS_DELAY_MS);
      gestureRef.current = {
        pixel,
        holdTimer,
        x: event.clientX,
        y: event.clientY,
        isDragging: false,
      };
    },

    onPointerMove({ clientX, clientY }) {
      const gesture = gestureRef.current;
      if (!gesture) {
        return;
      }
      const movement = { dx: clientX - gesture.x, dy: clientY - gesture.y };
      if (
        gesture.isDragging ||
        Math.hypot(movement.dx, movement.dy) > DRAG_THRESHOLD_PX
      ) {
        clearTimeout(gesture.holdTimer);
        gestureRef.current = {
          ...gesture,
          x: clientX,
          y: clientY,
          isDragging: true,
        };
        onDrag(movement);
      }
    },

    onPointerUp() {
      const gesture = endGesture();
      if (gesture?.isDragging) {
        onDragEnd?.();
      } else if (gesture) {
        onTap?.(gesture.pixel);
      }
    },

    onPointerCancel: endGesture,
  };
}
