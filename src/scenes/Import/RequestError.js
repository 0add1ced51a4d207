import { useTranslation } from "react-i18next";

import ErrorState from "~/components/ErrorState";
import Screen from "~/components/Screen";
import useActions from "~/hooks/useActions";
import useErrorMessage from "~/hooks/useErrorMessage";
import useUserStore from "~/hooks/useUserStore";

import ChooseFileButton from "./ChooseFileButton";

export default function RequestError() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { checkFile, saveRemainingTasks } = useActions("import");
  const { phase, error, doneCount, totalCount } = useUserStore(
    "import",
    (state) => state,
  );
  const wasSaving = phase === "saveFailed";

  return (
    <Screen isScrollable footer={<ChooseFileButton variant="text" />}>
      <ErrorState
        title={t(`import.${phase}`)}
        message={
          wasSaving
            ? t("import.saveFailedMessage", {
                cause: getErrorMessage(error),
                doneCount,
                totalCount,
              })
            : getErrorMessage(error)
        }
        onRetry={() => (wasSaving ? saveRemainingTasks() : checkFile())}
      />
    </Screen>
  );
}
