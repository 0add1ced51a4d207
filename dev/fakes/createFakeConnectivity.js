export default function createFakeConnectivity({ settings, appProcess }) {
  const emitter = appProcess.createEmitter();
  const isConnected = () => settings.get("isConnected");

  return {
    subscribe(listener) {
      listener(isConnected());
      return emitter.subscribe(listener);
    },

    isConnected,
    setConnected(nextIsConnected) {
      settings.set("isConnected", nextIsConnected);
      emitter.emitValue(nextIsConnected);
    },
  };
}
