import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Logo from "~/components/Logo";
import Text from "~/components/Text";
import { createStyles } from "~/theme";

export default function Hero() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.hero}>
      <Logo size={56} />
      <Text variant="display" color="onHeader">
        {t("common.appName")}
      </Text>
      <Text color="onHeader">{t("signIn.tagline")}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  hero: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.xl,
    // The form's rounded corners overlap this edge.
    paddingBottom: spacing.xl + radii.sheet,
    marginBottom: -radii.sheet,
    backgroundColor: colors.header,
  },
}));
