function detachTrigger(handleEvent) {
  function startHandling(event) {
    handleEvent(event).catch((error) => console.error(error));
  }
  return Object.assign(startHandling, handleEvent);
}

/**
 * The emulator runs one invocation at a time, so a burst of triggers would delay
 * every callable. Acknowledging an event at once lets them overlap, as deployed.
 */
export default function detachTriggers(functionsByName) {
  return Object.fromEntries(
    Object.entries(functionsByName).map(([name, cloudFunction]) => [
      name,
      cloudFunction.__endpoint.eventTrigger
        ? detachTrigger(cloudFunction)
        : cloudFunction,
    ]),
  );
}
