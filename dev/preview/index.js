import "@expo/metro-runtime";
import "./textarea.css";

import { registerRootComponent } from "expo";
import { browserSessionPersistence } from "firebase/auth";

import App from "~/app/App";
import createServices from "~/app/createServices";

import createEmulatorClient from "../createEmulatorClient";
import createPreviewAdapters from "../fakes/createPreviewAdapters";
import emulateFontScale from "./emulateFontScale";
import PreviewFrame, { READY_EVENT } from "./PreviewFrame";

const MIN_FRAMED_WIDTH_PX = 800;

async function startApp() {
  const adapters = await createPreviewAdapters();
  // Session storage belongs to one tab, so each tab is a phone of its own.
  const firebase = createEmulatorClient({
    persistence: browserSessionPersistence,
  });
  const services = createServices({ adapters, firebase });
  adapters.location.setBackgroundHandler(services.handleLocationFixes);
  const setFontScale = emulateFontScale();

  registerRootComponent(function Crewline() {
    return <App services={services} />;
  });

  globalThis.crewline = {
    services,
    adapters,
    navigationRef: services.navigationRef,
    setFontScale,
  };
  window.parent.dispatchEvent(
    new CustomEvent(READY_EVENT, { detail: adapters }),
  );
}

if (window === window.top && window.innerWidth >= MIN_FRAMED_WIDTH_PX) {
  registerRootComponent(PreviewFrame);
} else {
  startApp();
}
