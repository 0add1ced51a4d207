import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import ListRow from "~/components/ListRow";
import Pill from "~/components/Pill";
import Screen from "~/components/Screen";
import useActions from "~/hooks/useActions";
import useRunAction from "~/hooks/useRunAction";

import ChooseFileButton from "./ChooseFileButton";
import ImportFooter from "./ImportFooter";

// The parser reads these English headers, so they are not translated.
const COLUMN_GROUPS = [
  { headers: ["Title"], hint: "title", isRequired: true },
  { headers: ["Date"], hint: "date", isRequired: true },
  { headers: ["Start", "End"], hint: "times" },
  { headers: ["Assignee"], hint: "assignee" },
  { headers: ["Address"], hint: "address" },
  { headers: ["Description", "Contact name", "Contact phone"], hint: "other" },
];

export default function Intro() {
  const { t } = useTranslation();
  const { shareCsv } = useActions("export");
  const runAction = useRunAction();

  const shareTemplate = () =>
    runAction(() =>
      shareCsv(t("import.templateFileName"), [
        COLUMN_GROUPS.flatMap(({ headers }) => headers),
      ]),
    );

  return (
    <Screen
      isScrollable
      footer={
        <ImportFooter>
          <ChooseFileButton
            label={t("import.chooseFile")}
            icon="file-upload-outline"
          />
        </ImportFooter>
      }
    >
      <EmptyState
        isCompact
        icon="table-arrow-up"
        title={t("import.introTitle")}
        message={t("import.introMessage")}
      />
      <Card title={t("import.columnsTitle")}>
        {COLUMN_GROUPS.map(({ headers, hint, isRequired }) => (
          <ListRow
            key={hint}
            title={headers.join(", ")}
            subtitle={t(`import.columnHint.${hint}`)}
            trailing={
              isRequired ? (
                <Pill tone="primary" label={t("import.required")} />
              ) : null
            }
          />
        ))}
        <Button
          variant="tonal"
          icon="tray-arrow-down"
          label={t("import.getTemplate")}
          onPress={shareTemplate}
        />
      </Card>
    </Screen>
  );
}
