import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import ProgressBar from "~/components/ProgressBar";
import Screen from "~/components/Screen";
import useUserStore from "~/hooks/useUserStore";
import { createStyles } from "~/theme";

const ICONS_BY_PHASE = {
  checking: "map-search-outline",
  saving: "cloud-upload-outline",
};

export default function Progress() {
  const { t } = useTranslation();
  const styles = useStyles();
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
          totalCount > 0
            ? t("import.progress", { doneCount, totalCount })
            : null
        }
      >
        <ProgressBar
          progress={totalCount > 0 ? doneCount / totalCount : 0}
          accessibilityLabel={title}
          style={styles.bar}
        />
      </EmptyState>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { alignSelf: "stretch", marginTop: spacing.sm },
}));
