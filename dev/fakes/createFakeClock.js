/** A running clock at an adjustable offset from the system clock. */
export default function createFakeClock({ settings }) {
  const getOffsetMs = () => settings.get("clockOffsetMs");

  return {
    getNow: () => Date.now() + getOffsetMs(),

    setNow(now) {
      settings.set("clockOffsetMs", now - Date.now());
    },
    shiftBy(durationMs) {
      settings.set("clockOffsetMs", getOffsetMs() + durationMs);
    },
  };
}
