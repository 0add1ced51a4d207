import { useState } from "react";

import buildRoute from "../../fakes/buildRoute";
import { Button, Caption, Row, Section, TextCommand } from "./controls";

const WALK_LEGS = [
  { distanceM: 600, bearingDegrees: 76 },
  { distanceM: 400, bearingDegrees: 346 },
  { pauseS: 240 },
  { distanceM: 400, bearingDegrees: 76 },
  { distanceM: 600, bearingDegrees: 346 },
];

function parsePosition(text) {
  const [lat, lng] = text.split(",").map(Number.parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

const formatPosition = ({ lat, lng }) =>
  `At ${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export default function PositionSection({ adapters: { clock, location } }) {
  const [message, setMessage] = useState(() =>
    formatPosition(location.getPosition()),
  );

  function moveToText(text) {
    const position = parsePosition(text);
    if (position) {
      location.setPosition(position);
    }
    setMessage(
      position
        ? formatPosition(position)
        : "Type a position like 42.3671, -71.1058",
    );
  }

  async function playWalk() {
    await location.playRoute(
      buildRoute({
        start: location.getPosition(),
        startAt: clock.getNow(),
        legs: WALK_LEGS,
      }),
    );
    setMessage(
      `${formatPosition(location.getPosition())}. The phone's clock moved ahead with the walk.`,
    );
  }

  function resetClock() {
    clock.setNow(Date.now());
    setMessage(formatPosition(location.getPosition()));
  }

  return (
    <Section title="Position">
      <TextCommand
        label="Position"
        placeholder="Latitude, longitude"
        buttonLabel="Move"
        onSubmit={moveToText}
      />
      <Row>
        <Button label="Walk 2 km with a stop" onPress={playWalk} />
        <Button label="Reset clock" onPress={resetClock} />
      </Row>
      <Caption>{message}</Caption>
    </Section>
  );
}
