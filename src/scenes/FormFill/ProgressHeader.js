import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import useActions from "~/hooks/useActions";
import { useFormProgress } from "~/hooks/useTaskForm";
import useUserStore from "~/hooks/useUserStore";
import { createThemedStyles } from "~/theme";

export default function ProgressHeader({ form, hasDraft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { saveDraft } = useActions("forms");
  const { answeredCount, requiredCount } = useFormProgress(form);
  const hasSaveFailed = useUserStore("forms", ({ saveFailuresByTaskId }) =>
    Boolean(saveFailuresByTaskId[form.taskId]),
  );
  const progressText =
    requiredCount > 0
      ? t("forms.progress", { answeredCount, requiredCount })
      : t("forms.nothingRequired");
  const isComplete = answeredCount === requiredCount;

  return (
    <>
      <View style={styles.header}>
        <ProgressBar
          progress={isComplete ? 1 : answeredCount / requiredCount}
          tone={isComplete ? "success" : "primary"}
          accessibilityLabel={progressText}
          style={styles.bar}
        />
        <Text variant="small" maxFontSizeMultiplier={1.4} style={styles.text}>
          {hasDraft && !hasSaveFailed
            ? `${progressText} · ${t("forms.draftSaved")}`
            : progressText}
        </Text>
      </View>
      {hasDraft && hasSaveFailed ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={t("forms.draftNotSaved")}
          action={{
            label: t("common.retry"),
            onPress: () => saveDraft(form.taskId),
          }}
        />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  bar: { flex: 1, minWidth: 64 },
  text: { flexShrink: 1 },
}));
