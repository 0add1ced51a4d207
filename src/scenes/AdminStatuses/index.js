import {
  listStatuses,
  MAX_STATUS_COUNT,
} from "@crewline/functions/domain/company/statuses";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Card from "~/components/Card";
import { useConfirm } from "~/components/FeedbackProvider";
import ListRow from "~/components/ListRow";
import MoveButtons from "~/components/MoveButtons";
import Screen from "~/components/Screen";
import Sheet from "~/components/Sheet";
import { getWorkKindAppearance } from "~/components/statusAppearance";
import Text from "~/components/Text";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useCompany from "~/hooks/useCompany";
import useIsOffline from "~/hooks/useIsOffline";
import useRunAction from "~/hooks/useRunAction";

import StatusForm from "./StatusForm";

export default function AdminStatuses() {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const company = useCompany();
  const isOffline = useIsOffline();
  const { saveStatuses } = useActions("admin");
  // `{ status }` while the sheet is open; a new status has none.
  const [editor, setEditor] = useState(null);
  const statuses = listStatuses(company);
  const isFull = statuses.length >= MAX_STATUS_COUNT;

  async function saveStatus(savedStatus) {
    const editedIndex = statuses.findIndex(
      ({ name }) => name === editor.status?.name,
    );
    await saveStatuses(
      editedIndex < 0
        ? [...statuses, savedStatus]
        : statuses.map((status, index) =>
            index === editedIndex ? savedStatus : status,
          ),
    );
    haptics.playFeedback("success");
    setEditor(null);
  }

  async function removeStatus() {
    const { name } = editor.status;
    setEditor(null);
    const isConfirmed = await confirm({
      title: t("admin.statuses.removeTitle", { name }),
      message: t("admin.statuses.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() =>
        saveStatuses(statuses.filter((status) => status.name !== name)),
      );
    }
  }

  function moveStatus(status, newIndex) {
    const movedStatuses = statuses.filter((other) => other !== status);
    movedStatuses.splice(newIndex, 0, status);
    runAction(() => saveStatuses(movedStatuses));
  }

  const footer = (
    <Button
      icon={isFull ? undefined : "plus"}
      label={
        isFull
          ? t("admin.statuses.full", { count: MAX_STATUS_COUNT })
          : t("admin.statuses.add")
      }
      isDisabled={isFull}
      onPress={() => setEditor({})}
      testID="add-status"
    />
  );

  return (
    <Screen isScrollable footer={footer} testID="admin-statuses">
      <Text variant="secondary">{t("admin.statuses.intro")}</Text>
      <Card>
        {statuses.map((status, index) => (
          <ListRow
            key={status.name}
            {...getWorkKindAppearance(status.kind)}
            title={status.name}
            subtitle={t(`admin.statuses.countsAs.${status.kind}`)}
            accessibilityLabel={t("admin.editItem", { name: status.name })}
            onPress={() => setEditor({ status })}
            action={
              <MoveButtons
                name={status.name}
                index={index}
                count={statuses.length}
                onMove={(newIndex) => moveStatus(status, newIndex)}
              />
            }
          />
        ))}
      </Card>
      {company.syncState === "pending" && isOffline ? (
        <Banner
          isRounded
          icon="clock-outline"
          message={t("admin.statuses.pending")}
        />
      ) : null}
      <Sheet
        isOpen={Boolean(editor)}
        onClose={() => setEditor(null)}
        title={t(editor?.status ? "admin.statuses.edit" : "admin.statuses.new")}
      >
        <StatusForm
          status={editor?.status}
          onSave={saveStatus}
          onRemove={
            editor?.status && statuses.length > 1 ? removeStatus : undefined
          }
        />
      </Sheet>
    </Screen>
  );
}
