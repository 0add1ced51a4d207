import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Logo from "~/components/Logo";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

/** A screen outside the navigator, under a header with the app's name. */
export default function BrandedScreen({ children, ...screenProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const header = (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <Logo size={32} />
        <Text
          variant="heading"
          weight="semiBold"
          color="onHeader"
          maxFontSizeMultiplier={1.3}
        >
          {t("common.appName")}
        </Text>
      </View>
    </View>
  );

  return (
    <Screen isScrollable header={header} {...screenProps}>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: { backgroundColor: colors.header },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
  },
}));
