import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import FeedbackProvider from "~/components/FeedbackProvider";
import { ServicesContext } from "~/hooks/useServices";
import { UserScopeContext } from "~/hooks/useUserScope";
import i18n from "~/i18n";
import { FormattersProvider } from "~/lib/format";
import { ThemeProvider } from "~/theme";

import useSessionKey from "./useSessionKey";

export default function Providers({ services, children }) {
  const [locale] = useState(() => services.adapters.device.getLocale());
  const themeMode = useStore(services.preferences, (state) => state.themeMode);
  const scope = useStore(services.session, (state) => state.scope);
  const sessionKey = useSessionKey(scope);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <FormattersProvider locale={locale}>
                <ThemeProvider mode={themeMode}>
                  {/* Sheets render in FeedbackProvider's portal. The key closes them when the scope ends. */}
                  <UserScopeContext key={sessionKey} value={scope}>
                    <FeedbackProvider>{children}</FeedbackProvider>
                  </UserScopeContext>
                </ThemeProvider>
              </FormattersProvider>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
