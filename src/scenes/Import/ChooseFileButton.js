import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import useActions from "~/hooks/useActions";
import useIsOffline from "~/hooks/useIsOffline";
import useRunAction from "~/hooks/useRunAction";

export default function ChooseFileButton(buttonProps) {
  const { t } = useTranslation();
  const { chooseFile } = useActions("import");
  const runAction = useRunAction();
  const isOffline = useIsOffline();

  return (
    <Button
      label={t("import.chooseOtherFile")}
      isDisabled={isOffline}
      onPress={() => runAction(chooseFile)}
      testID="import-choose-file"
      {...buttonProps}
    />
  );
}
