import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { DARK_THEME, LIGHT_THEME } from "./themes";

/** `mode` is "system", "light" or "dark". */
export default function ThemeProvider({ mode = "system", children }) {
  const systemScheme = useColorScheme();
  const scheme = mode === "system" ? systemScheme : mode;

  return (
    <PaperProvider theme={scheme === "dark" ? DARK_THEME : LIGHT_THEME}>
      {children}
    </PaperProvider>
  );
}
