import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import EmptyState from "~/components/EmptyState";
import ProgressBar from "~/components/ProgressBar";
import Screen from "~/components/Screen";
import useUserStore from "~/hooks/useUserStore";
import { createThemedStyles, useTheme } from "~/theme";

const ICONS_BY_PHASE = {
  checking: "map-search-outline",
  saving: "cloud-upload-outline",
};

export default function Progress() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { phase, doneCount, totalCount } = useUserStore(
    "import",
    (state) => state,
  );
  const title = t(`import.${phase}`);

  return (
    <Screen isScrollable>
      <EmptyState
        icon={ICONS_BY_PHASE[phase]}
        title={title}
        message={
          doneCount > 0 ? t("import.progress", { doneCount, totalCount }) : null
        }
      >
        {/* Progress arrives per batch, and a short file is one batch. */}
        {doneCount > 0 ? (
          <ProgressBar
            progress={doneCount / totalCount}
            accessibilityLabel={title}
            style={styles.bar}
          />
        ) : (
          <ActivityIndicator
            aria-label={title}
            color={colors.primary}
            style={styles.bar}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { alignSelf: "stretch", marginTop: spacing.sm },
}));
