import { once } from "node:events";
import net from "node:net";

import { LOOPBACK_HOST, PORTS } from "./ports.mjs";

const SERVICES = ["auth", "firestore", "functions"];

/**
 * A TCP proxy between one phone and the emulators. Its mode is one of:
 * `open`; `resetting`, which ends every connection; `dropping`, which delivers
 * nothing; and `losingAcks`, which delivers requests but no responses.
 * Withheld bytes arrive late when the mode opens, unless `resetConnections` ran first.
 */
export default async function startFaultProxy(targetPorts = PORTS) {
  const connections = new Set();
  let mode = "open";

  function applyMode({ client, server }) {
    client[mode === "dropping" ? "pause" : "resume"]();
    server[mode === "open" ? "resume" : "pause"]();
  }

  function forwardConnection(client, port) {
    if (mode === "resetting") {
      client.resetAndDestroy();
      return;
    }
    const server = net.connect({ port, host: LOOPBACK_HOST, noDelay: true });
    const connection = { client, server };
    connections.add(connection);
    for (const [source, target] of [
      [client, server],
      [server, client],
    ]) {
      source.on("data", (bytes) => target.write(bytes));
      source.on("error", () => target.destroy());
      source.on("close", () => {
        connections.delete(connection);
        target.end();
      });
    }
    applyMode(connection);
  }

  function resetConnections() {
    for (const { client, server } of connections) {
      client.destroy();
      server.destroy();
    }
  }

  const listeners = SERVICES.map((service) =>
    net
      .createServer({ noDelay: true }, (client) =>
        forwardConnection(client, targetPorts[service]),
      )
      .listen(0, LOOPBACK_HOST),
  );
  await Promise.all(listeners.map((listener) => once(listener, "listening")));

  return {
    ports: Object.fromEntries(
      SERVICES.map((service, index) => [
        service,
        listeners[index].address().port,
      ]),
    ),
    resetConnections,

    setMode(newMode) {
      mode = newMode;
      if (mode === "resetting") {
        resetConnections();
      }
      connections.forEach(applyMode);
    },

    stop() {
      listeners.forEach((listener) => listener.close());
      resetConnections();
    },
  };
}
