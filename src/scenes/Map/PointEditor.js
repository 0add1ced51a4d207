import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import FieldError from "~/components/FieldError";
import FormTextField from "~/components/FormTextField";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useConfirmDiscard from "~/hooks/useConfirmDiscard";
import useSchemaForm from "~/hooks/useSchemaForm";
import {
  MARKED_POINT_SCHEMA,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
} from "~/lib/map/markedPointSchema";

export default function PointEditor({ point, onSaved, onClose }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const confirmDiscard = useConfirmDiscard();
  const { savePoint } = useActions("markedPoints");

  const { control, formError, isDirty, isSubmitting, setFocus, submitForm } =
    useSchemaForm({
      schema: MARKED_POINT_SCHEMA,
      defaultValues: { label: point.label, note: point.note ?? "" },
      async onSubmit(values) {
        const id = await savePoint(point, values);
        haptics.playFeedback("success");
        onSaved({ ...point, ...values, id });
        onClose();
      },
    });

  async function requestClose() {
    const shouldClose = !isDirty || (await confirmDiscard());
    if (shouldClose) onClose();
  }

  return (
    <Dialog
      isOpen
      onClose={requestClose}
      title={t(point.id ? "map.point.editTitle" : "map.point.newTitle")}
      testID="point-editor"
      actions={
        <>
          <Button
            variant="text"
            label={t("common.cancel")}
            onPress={requestClose}
            testID="point-cancel"
          />
          <Button
            label={t("common.save")}
            onPress={submitForm}
            isLoading={isSubmitting}
            testID="point-save"
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t("map.point.label")}
        placeholder={t("map.point.labelPlaceholder")}
        invalidMessage={t("map.point.labelInvalid", { max: MAX_LABEL_LENGTH })}
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("note")}
        testID="point-label"
      />
      <FormTextField
        control={control}
        name="note"
        label={t("map.point.note")}
        helperText={t("map.point.visibility")}
        invalidMessage={t("map.point.noteInvalid", { max: MAX_NOTE_LENGTH })}
        multiline
        testID="point-note"
      />
      <FieldError message={formError} />
    </Dialog>
  );
}
