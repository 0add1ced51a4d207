import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SearchField from "~/components/SearchField";
import useHardwareBack from "~/components/useHardwareBack";
import { createThemedStyles } from "~/theme";

export default function SearchBar({ value, onChangeText, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useHardwareBack(onClose, useIsFocused());

  return (
    <View style={styles.bar}>
      <SearchField
        autoFocus
        value={value}
        onChangeText={onChangeText}
        placeholder={t("board.search.placeholder")}
        testID="board-search"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    // The focus outline is drawn outside the field.
    paddingBottom: 2,
    backgroundColor: colors.surface,
  },
}));
