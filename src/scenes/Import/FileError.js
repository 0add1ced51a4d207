import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ErrorState from "~/components/ErrorState";
import Screen from "~/components/Screen";
import useActions from "~/hooks/useActions";
import useUserStore from "~/hooks/useUserStore";

import ChooseFileButton from "./ChooseFileButton";
import ImportFooter from "./ImportFooter";

export default function FileError() {
  const { t } = useTranslation();
  const { resetImport } = useActions("import");
  const { reason, rowNumber, values } = useUserStore(
    "import",
    (state) => state.error,
  );

  return (
    <Screen
      isScrollable
      footer={
        <ImportFooter>
          <ChooseFileButton />
        </ImportFooter>
      }
    >
      <ErrorState
        icon="file-alert-outline"
        title={t("import.fileErrorTitle")}
        message={t(`import.fileError.${reason}`, {
          rowNumber,
          value: values.value,
          columns: values.columns?.join(", "),
        })}
      >
        <Button
          variant="text"
          label={t("import.showFormat")}
          onPress={resetImport}
        />
      </ErrorState>
    </Screen>
  );
}
