export default function createFakeAppState({ appProcess }) {
  const emitter = appProcess.createEmitter();
  let isActive = true;

  return {
    isActive: () => isActive,
    subscribe: emitter.subscribe,

    setActive(nextIsActive) {
      if (nextIsActive !== isActive) {
        isActive = nextIsActive;
        emitter.emitValue(isActive);
      }
    },
  };
}
