import { NFC_TAG_SCHEMA } from "@crewline/functions/domain/company/companySchemas";
import { formatTagUid } from "@crewline/functions/domain/company/parseTagUid";
import { createObjectSchema } from "@crewline/functions/domain/schemaParts";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import FieldsCard from "~/components/FieldsCard";
import FormTextField from "~/components/FormTextField";
import AdminEditor from "~/containers/AdminEditor";
import ArchiveButton from "~/containers/AdminEditor/ArchiveButton";
import useEditorForm from "~/containers/AdminEditor/useEditorForm";
import NfcSheet from "~/containers/NfcSheet";
import useActions from "~/hooks/useActions";
import useHeaderOptions from "~/hooks/useHeaderOptions";

import TagPosition from "./TagPosition";

const { uid: UID_SCHEMA, label: LABEL_SCHEMA } = NFC_TAG_SCHEMA.properties;
const SCHEMA = createObjectSchema({
  uid: UID_SCHEMA,
  label: LABEL_SCHEMA,
  position: {},
});
const FIELDS_BY_REASON = {
  emptyUid: "uid",
  invalidUid: "uid",
  randomUid: "uid",
  duplicateTag: "uid",
  duplicateArchivedTag: "uid",
};

function toFormValues({ uid = "", label = "", lat = null, lng = null }) {
  return {
    uid: formatTagUid(uid),
    label,
    position: lat === null ? null : { lat, lng },
  };
}

export default function TagEditor({ tag }) {
  const { t } = useTranslation();
  const { saveTag } = useActions("admin");
  const [isScanning, setIsScanning] = useState(false);
  const form = useEditorForm({
    schema: SCHEMA,
    defaultValues: toFormValues(tag ?? {}),
    fieldsByReason: FIELDS_BY_REASON,
    async onSave({ uid, label, position }) {
      await saveTag({
        ...tag,
        uid,
        label,
        lat: position?.lat ?? null,
        lng: position?.lng ?? null,
      });
      return t("admin.tag.saved");
    },
  });
  const { field: positionField } = useController({
    control: form.control,
    name: "position",
  });
  useHeaderOptions({
    title: t(tag ? "admin.tag.editTitle" : "admin.tag.newTitle"),
  });

  function applyScan({ uid }) {
    form.setValue("uid", formatTagUid(uid), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <AdminEditor
      form={form}
      submitLabel={t("admin.tag.save")}
      testID="admin-tag"
    >
      {tag?.archived ? (
        <Banner
          isRounded
          icon="archive-outline"
          message={t("admin.tags.archived")}
        />
      ) : null}
      <FieldsCard>
        <Button
          variant="tonal"
          icon="nfc"
          label={t("admin.tag.scan")}
          onPress={() => setIsScanning(true)}
          testID="scan-tag"
        />
        <FormTextField
          control={form.control}
          name="uid"
          label={t("admin.tag.uid")}
          placeholder={t("admin.tag.uidPlaceholder")}
          helperText={t("admin.tag.uidHint")}
          invalidMessage={t("admin.tag.missingUid")}
          maxLength={UID_SCHEMA.maxLength}
          autoCapitalize="characters"
          autoCorrect={false}
          testID="tag-uid"
        />
        <FormTextField
          control={form.control}
          name="label"
          label={t("admin.tag.label")}
          placeholder={t("admin.tag.labelPlaceholder")}
          invalidMessage={t("admin.tag.missingLabel")}
          maxLength={LABEL_SCHEMA.maxLength}
          testID="tag-label"
        />
      </FieldsCard>
      <TagPosition
        position={positionField.value}
        onChange={positionField.onChange}
      />
      {tag ? (
        <ArchiveButton
          subject="tags"
          name={tag.label}
          document={tag}
          form={form}
          onSave={saveTag}
        />
      ) : null}
      <NfcSheet
        isOpen={isScanning}
        onClose={() => setIsScanning(false)}
        onScan={applyScan}
      />
    </AdminEditor>
  );
}
