import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Logo from "~/components/Logo";
import Text from "~/components/Text";
import { createStyles } from "~/theme";

/** The dark header colour equals the form's surface, so the dark hero uses the background. */
export function getHeroColor({ colors, dark }) {
  return dark ? colors.background : colors.header;
}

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

const useStyles = createStyles((theme) => ({
  hero: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: theme.spacing.sm,
    padding: theme.spacing.xl,
    // The form's rounded corners overlap this edge.
    paddingBottom: theme.spacing.xl + theme.radii.sheet,
    marginBottom: -theme.radii.sheet,
    backgroundColor: getHeroColor(theme),
  },
}));
