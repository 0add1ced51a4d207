import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import Screen from "~/components/Screen";
import SkeletonList from "~/components/SkeletonList";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useUserScope from "~/hooks/useUserScope";
import useUserStore from "~/hooks/useUserStore";

const ICONS = {
  deleted: "trash-can-outline",
  reassigned: "account-arrow-right-outline",
  unavailable: "cloud-off-outline",
  notFound: "clipboard-remove-outline",
};

function getReason({ isDeleted, isDenied, isUnavailable }) {
  if (isDeleted) return "deleted";
  if (isDenied) return "reassigned";
  return isUnavailable ? "unavailable" : "notFound";
}

/** Takes the states of `useTask`. */
export default function MissingTask({
  taskId,
  isLoading,
  hasError,
  ...taskState
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refreshData } = useUserScope();
  const hasDraft = useUserStore("forms", ({ draftsByTaskId }) =>
    Boolean(draftsByTaskId[taskId]),
  );
  const reason = getReason(taskState);
  useHeaderOptions({ actions: [] });

  if (isLoading) {
    return (
      <Screen>
        <SkeletonList rowCount={3} shape="field" />
      </Screen>
    );
  }
  return (
    <Screen isScrollable testID="missing-task">
      {hasError ? (
        <ErrorState title={t("taskDetail.loadError")} onRetry={refreshData} />
      ) : (
        <EmptyState
          icon={ICONS[reason]}
          tone="neutral"
          title={t(`taskDetail.missing.${reason}.title`)}
          message={t(`taskDetail.missing.${reason}.message`)}
          action={{ label: t("common.back"), onPress: navigation.goBack }}
        >
          {hasDraft ? (
            <Button
              variant="text"
              icon="clipboard-text-outline"
              label={t("taskDetail.missing.openDraft")}
              onPress={() => navigation.navigate("FormFill", { taskId })}
            />
          ) : null}
        </EmptyState>
      )}
    </Screen>
  );
}
