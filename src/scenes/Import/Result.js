import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Screen from "~/components/Screen";
import useAdapters from "~/hooks/useAdapters";
import useTodayKey from "~/hooks/useTodayKey";
import useUserStore from "~/hooks/useUserStore";

import ChooseFileButton from "./ChooseFileButton";

export default function Result() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { tasks, invalidCount } = useUserStore("import", (state) => state);
  const unassignedCount = tasks.filter(
    (task) => task.assigneeId === null,
  ).length;
  const [firstDay] = tasks.map((task) => task.scheduledDate).sort();
  // Without a day, the Board follows the date at midnight.
  const boardDay = firstDay === useTodayKey() ? undefined : firstDay;

  useEffect(() => {
    haptics.playFeedback("success");
  }, [haptics]);

  return (
    <Screen
      isScrollable
      footer={
        <>
          <Button
            label={t("import.openBoard")}
            onPress={() => navigation.popTo("Board", { day: boardDay })}
          />
          <ChooseFileButton variant="text" />
        </>
      }
    >
      <EmptyState
        icon="check"
        tone="success"
        title={t("import.doneTitle", { count: tasks.length })}
        message={
          unassignedCount > 0
            ? t("import.doneUnassigned", { count: unassignedCount })
            : null
        }
      />
      {invalidCount > 0 ? (
        <Banner
          isRounded
          tone="warning"
          message={t("import.doneInvalid", { count: invalidCount })}
        />
      ) : null}
    </Screen>
  );
}
