import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import useDocument from "~/hooks/useDocument";
import { getNfcTagQuery } from "~/network/queries/catalog";

const SCAN_APPEARANCE = {
  needed: { icon: "nfc", tone: "primary" },
  scanned: { icon: "check", tone: "success" },
  mismatch: { icon: "alert", tone: "warning" },
  waived: { icon: "check", tone: "neutral" },
};

function getScanState(task, scanEntry) {
  if (task.nfcHistoryId) {
    return scanEntry?.nfcMatch === false ? "mismatch" : "scanned";
  }
  return task.nfcWaivedBy ? "waived" : "needed";
}

function ScanRow({ task, scanEntry, onPress }) {
  const { t } = useTranslation();
  const { document: tag } = useDocument(getNfcTagQuery(task.nfcTagId));
  const state = getScanState(task, scanEntry);

  return (
    <ListRow
      {...SCAN_APPEARANCE[state]}
      title={t(`taskDetail.scan.${state}.title`)}
      subtitle={t(`taskDetail.scan.${state}.detail`, {
        label: tag?.label ?? t("taskDetail.scan.unknownTag"),
      })}
      onPress={onPress}
      testID="requirement-scan"
    />
  );
}

/** A draft stays on the assignee's phone, so only a row that opens the form shows progress. */
function FormRow({ form, onPress }) {
  const { t } = useTranslation();

  function getDetail() {
    if (form.isSubmitted) return t("taskDetail.form.submitted");
    return onPress && form.requiredCount > 0
      ? t("taskDetail.form.progress", {
          answeredCount: form.answeredCount,
          count: form.requiredCount,
        })
      : t("taskDetail.form.notSubmitted");
  }

  return (
    <ListRow
      icon={form.isSubmitted ? "check" : "clipboard-text-outline"}
      tone={form.isSubmitted ? "success" : "primary"}
      title={form.name ?? t("taskDetail.form.unnamed")}
      subtitle={getDetail()}
      onPress={onPress}
      testID="requirement-form"
    />
  );
}

export default function Requirements({
  task,
  form,
  scanEntry,
  onScan,
  onOpenForm,
}) {
  const { t } = useTranslation();
  if (!task.nfcTagId && !task.formTemplateId) return null;

  return (
    <Card
      title={t(isTaskOpen(task) ? "taskDetail.toFinish" : "taskDetail.proof")}
    >
      {task.nfcTagId ? (
        <ScanRow task={task} scanEntry={scanEntry} onPress={onScan} />
      ) : null}
      {task.formTemplateId ? (
        <FormRow form={form} onPress={onOpenForm} />
      ) : null}
    </Card>
  );
}
