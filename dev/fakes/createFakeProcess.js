/** Models the lifetime of one app process. Its emitters fall silent once it is killed. */
export default function createFakeProcess() {
  let isAlive = true;

  function createEmitter() {
    const listeners = new Set();
    return {
      getListenerCount: () => (isAlive ? listeners.size : 0),
      subscribe(listener) {
        listeners.add(listener);
        return () => {
          listeners.delete(listener);
        };
      },
      emitValue(value) {
        if (isAlive) {
          [...listeners].forEach((listener) => listener(value));
        }
      },
    };
  }

  return {
    createEmitter,
    isAlive: () => isAlive,
    killProcess() {
      isAlive = false;
    },
    /** Never settles after a kill, so code that awaits it stops as it would in a dead process. */
    haltIfKilled: () => (isAlive ? Promise.resolve() : new Promise(() => {})),
  };
}
