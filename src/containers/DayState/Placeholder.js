import { ScrollView } from "react-native";

import { createThemedStyles } from "~/theme";

/** Lets an empty or error state scroll clear of the floating button. */
export default function Placeholder({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  content: { flexGrow: 1, paddingBottom: sizes.fabClearance },
}));
