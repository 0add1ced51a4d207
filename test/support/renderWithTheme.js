import { render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import FeedbackProvider from "~/components/FeedbackProvider";
import i18n from "~/i18n";
import { FormattersProvider } from "~/lib/format";
import { ThemeProvider } from "~/theme";

const DEFAULT_LOCALE = { languageTag: "en-US", uses24hourClock: true };

/** Renders `element` with the providers that a presentational component needs. */
export default function renderWithTheme(
  element,
  { mode = "light", locale = DEFAULT_LOCALE } = {},
) {
  function Providers({ children }) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <I18nextProvider i18n={i18n}>
            <FormattersProvider locale={locale}>
              <ThemeProvider mode={mode}>
                <FeedbackProvider>{children}</FeedbackProvider>
              </ThemeProvider>
            </FormattersProvider>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }
  return render(element, { wrapper: Providers });
}
