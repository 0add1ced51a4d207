import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import ListRow from "~/components/ListRow";
import Screen from "~/components/Screen";
import useActions from "~/hooks/useActions";
import useUserStore from "~/hooks/useUserStore";
import { useFormatters } from "~/lib/format";

import ChooseFileButton from "./ChooseFileButton";

export default function DateQuestion() {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { checkFile } = useActions("import");
  const { values } = useUserStore("import", (state) => state.error);

  return (
    <Screen isScrollable footer={<ChooseFileButton variant="text" />}>
      <EmptyState
        isCompact
        icon="calendar-question"
        title={t("import.dateQuestion", { value: values.value })}
        message={t("import.dateQuestionHint")}
      />
      {["dayFirst", "monthFirst"].map((dateOrder) => (
        <Card key={dateOrder} onPress={() => checkFile(dateOrder)}>
          <ListRow
            hasChevron
            icon="calendar"
            title={formatFullDate(values[dateOrder])}
            subtitle={t(`import.dateOrder.${dateOrder}`)}
          />
        </Card>
      ))}
    </Screen>
  );
}
