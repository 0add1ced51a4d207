import { registerRootComponent } from "expo";

import App from "~/app/App";
import createServices from "~/app/createServices";
import env from "~/lib/env";
import createAuthPersistence from "~/network/createAuthPersistence";
import createFirebaseClient from "~/network/createFirebaseClient";
import createAdapters from "~/platform/createAdapters";
import defineLocationTask from "~/platform/defineLocationTask";

const adapters = createAdapters();
const firebase = createFirebaseClient({
  options: env.firebaseOptions,
  region: env.functionsRegion,
  pingRequest: { url: "https://firestore.googleapis.com", method: "HEAD" },
  persistence: createAuthPersistence(adapters.keyValueStorage),
});
const services = createServices({ adapters, firebase });

// At module scope, because a background location event runs no component.
defineLocationTask(services.handleLocationFixes);

registerRootComponent(function Crewline() {
  return <App services={services} />;
});
