/** How many times each piece of evidence must, and may, be on the server. */
export default function createLedger() {
  const boundsByKey = new Map();

  function adjustBounds(key, minChange, maxChange) {
    const { min, max } = boundsByKey.get(key) ?? { min: 0, max: 0 };
    boundsByKey.set(key, { min: min + minChange, max: max + maxChange });
  }

  return {
    recordAccepted: (key) => adjustBounds(key, 1, 1),
    /** The process died before the action answered, so either outcome is right. */
    recordInterrupted: (key) => adjustBounds(key, 0, 1),
    /** The user saw the server's reason and discarded the item. */
    recordRefused: (key) => adjustBounds(key, -1, -1),

    compareWithEvidence(evidenceKeys) {
      const countsByKey = new Map();
      evidenceKeys.forEach((key) =>
        countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1),
      );
      const repeatKey = (key, count) => Array(Math.max(0, count)).fill(key);
      return {
        lostKeys: [...boundsByKey].flatMap(([key, { min }]) =>
          repeatKey(key, min - (countsByKey.get(key) ?? 0)),
        ),
        duplicatedKeys: [...countsByKey].flatMap(([key, count]) =>
          repeatKey(key, count - (boundsByKey.get(key)?.max ?? 0)),
        ),
      };
    },
  };
}
