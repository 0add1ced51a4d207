import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import RadioRow from "~/components/RadioRow";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useIsOffline from "~/hooks/useIsOffline";
import useRunAction from "~/hooks/useRunAction";
import useTodayKey from "~/hooks/useTodayKey";
import buildTimesheet from "~/lib/export/buildTimesheet";
import { getDayDifference } from "~/lib/time";

import PeriodCard from "./PeriodCard";
import { MAX_DAY_COUNT } from "./periods";
import ShareFooter from "./ShareFooter";
import Summary from "./Summary";
import useExportRecords from "./useExportRecords";

export default function Export() {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const todayKey = useTodayKey();
  const isOffline = useIsOffline();
  const runAction = useRunAction();
  const { fetchTaskTable, shareCsv } = useActions("export");
  const [kind, setKind] = useState("tasks");
  const [period, setPeriod] = useState({ fromDay: todayKey, toDay: todayKey });
  const { fromDay, toDay } = period;
  const isTooLong = getDayDifference(fromDay, toDay) >= MAX_DAY_COUNT;
  const { records, error, hasUnsentChanges, retryLoading } = useExportRecords(
    kind,
    isTooLong ? null : period,
  );
  const isLoading = !records && !error && !isOffline && !isTooLong;

  async function shareRecords() {
    const rows =
      kind === "tasks"
        ? await fetchTaskTable(records, t)
        : buildTimesheet(records, t);
    const days = fromDay === toDay ? fromDay : `${fromDay}_${toDay}`;
    haptics.playFeedback("success");
    await shareCsv(t(`export.fileName.${kind}`, { period: days }), rows);
  }

  return (
    <Screen
      isScrollable
      footer={
        <ShareFooter
          kind={kind}
          records={records}
          error={error}
          onShare={() => runAction(shareRecords)}
          onRetry={retryLoading}
        />
      }
    >
      <Card title={t("export.content")}>
        {["tasks", "timesheet"].map((name) => (
          <RadioRow
            key={name}
            title={t(`export.kind.${name}`)}
            subtitle={t(`export.kindHint.${name}`)}
            isSelected={name === kind}
            onPress={() => setKind(name)}
          />
        ))}
      </Card>
      <PeriodCard
        period={period}
        onChange={setPeriod}
        error={
          isTooLong
            ? t("export.rangeTooLong", { maxDayCount: MAX_DAY_COUNT })
            : null
        }
      />
      {hasUnsentChanges && records ? (
        <Banner isRounded tone="warning" message={t("export.unsentChanges")} />
      ) : null}
      {records || isLoading ? <Summary kind={kind} records={records} /> : null}
      <Text variant="caption">{t("export.formatHint")}</Text>
    </Screen>
  );
}
