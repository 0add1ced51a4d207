import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import Logo from "~/components/Logo";
import Text from "~/components/Text";
import { createThemedStyles, useIsLargeText } from "~/theme";

const MIN_FULL_HERO_HEIGHT = 740;

/** The dark header colour equals the form's surface, so the dark hero uses the background. */
export function getHeroColor({ colors, dark }) {
  return dark ? colors.background : colors.header;
}

export default function Hero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  // Leaves room for the code button, which is how a new user signs in.
  const isCompact = isLargeText || height < MIN_FULL_HERO_HEIGHT;

  return (
    <View style={styles.hero}>
      <View style={[styles.brand, isCompact && styles.compactBrand]}>
        <Logo size={isCompact ? 44 : 56} />
        <Text variant="display" color="onHeader" maxFontSizeMultiplier={1.2}>
          {t("common.appName")}
        </Text>
      </View>
      {isCompact ? null : <Text color="onHeader">{t("signIn.tagline")}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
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
  brand: { gap: theme.spacing.sm },
  compactBrand: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
  },
}));
