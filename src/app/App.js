import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import ErrorBoundary from "react-native-error-boundary";
import { useStore } from "zustand";

import createScopedLogger from "~/lib/createScopedLogger";
import { FONT_ASSETS } from "~/theme";

import CrashScreen from "./CrashScreen";
import Providers from "./Providers";
import SessionGate from "./SessionGate";

const logger = createScopedLogger("app");

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const canRender = areFontsLoaded || Boolean(fontError);
  const hasSessionOpened = useStore(
    services.session,
    ({ phase }) => phase !== "starting",
  );

  useEffect(() => {
    if (canRender && hasSessionOpened) {
      services.adapters.device.hideSplashScreen();
    }
  }, [canRender, hasSessionOpened, services]);

  if (!canRender) {
    return null;
  }
  return (
    <Providers services={services}>
      {/* The header is dark in both themes. */}
      <StatusBar style="light" />
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => logger.logError("render failed", error)}
      >
        <SessionGate />
      </ErrorBoundary>
    </Providers>
  );
}
