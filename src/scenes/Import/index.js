import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import useActions from "~/hooks/useActions";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useRunAction from "~/hooks/useRunAction";
import useUserScope from "~/hooks/useUserScope";
import useUserStore from "~/hooks/useUserStore";

import DateQuestion from "./DateQuestion";
import FileError from "./FileError";
import Intro from "./Intro";
import Preview from "./Preview";
import Progress from "./Progress";
import RequestError from "./RequestError";
import Result from "./Result";

const STEPS_BY_PHASE = {
  idle: Intro,
  fileError: FileError,
  dateQuestion: DateQuestion,
  checking: Progress,
  checkFailed: RequestError,
  preview: Preview,
  saving: Progress,
  saveFailed: RequestError,
  done: Result,
};

export default function Import() {
  const { t } = useTranslation();
  const importStore = useUserScope().stores.import;
  const phase = useUserStore("import", (state) => state.phase);
  const fileName = useUserStore("import", (state) => state.file?.name);
  const { chooseFile } = useActions("import");
  const runAction = useRunAction();

  useHeaderOptions({
    title: t("import.title"),
    subtitle: fileName,
    actions: [
      phase === "preview" && {
        icon: "folder-open-outline",
        label: t("import.chooseOtherFile"),
        onPress: () => runAction(chooseFile),
        testID: "import-choose-file",
      },
    ],
  });

  // A result that has been seen is not shown again on the next visit.
  useEffect(
    () => () => {
      const state = importStore.getState();
      if (state.phase === "done" || state.phase === "fileError") {
        state.resetImport();
      }
    },
    [importStore],
  );

  const Step = STEPS_BY_PHASE[phase];
  return <Step />;
}
