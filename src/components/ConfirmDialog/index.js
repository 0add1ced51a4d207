import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";

export default function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  testID = "confirm-dialog",
  ...dialogProps
}) {
  const { t } = useTranslation();

  return (
    <Dialog
      onClose={onClose}
      testID={testID}
      actions={
        <>
          <Button
            variant="text"
            label={cancelLabel ?? t("common.cancel")}
            onPress={onClose}
            testID={`${testID}-cancel`}
          />
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel ?? t("common.confirm")}
            onPress={onConfirm}
            testID={`${testID}-confirm`}
          />
        </>
      }
      {...dialogProps}
    />
  );
}
