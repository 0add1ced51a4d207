import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import App from "~/app/App";
import createServices from "~/app/createServices";
import createAuthPersistence from "~/network/createAuthPersistence";
import createAdapters from "~/platform/createAdapters";
import defineLocationTask from "~/platform/defineLocationTask";

import createEmulatorClient from "../createEmulatorClient";

const adapters = createAdapters();
const firebase = createEmulatorClient({
  // The emulators run on the computer that serves this bundle.
  host: Constants.expoConfig.hostUri.split(":")[0],
  persistence: createAuthPersistence(adapters.keyValueStorage),
});
const services = createServices({ adapters, firebase });

defineLocationTask(services.handleLocationFixes);

registerRootComponent(function Crewline() {
  return <App services={services} />;
});
