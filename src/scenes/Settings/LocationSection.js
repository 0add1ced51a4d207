import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import RadioRow from "~/components/RadioRow";
import Text from "~/components/Text";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import usePreference from "~/hooks/usePreference";
import useRunAction from "~/hooks/useRunAction";
import useUserStore from "~/hooks/useUserStore";
import { listLocationChecks } from "~/stores/permissions/issues";

const ACCURACY_MODES = ["high", "balanced"];

function AccuracyCard() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [accuracyMode, saveAccuracyMode] = usePreference("accuracyMode");

  return (
    <Card title={t("permissions.settings.accuracyTitle")}>
      <View role="radiogroup">
        {ACCURACY_MODES.map((mode) => (
          <RadioRow
            key={mode}
            title={t(`permissions.settings.mode.${mode}.title`)}
            subtitle={t(`permissions.settings.mode.${mode}.help`)}
            isSelected={mode === accuracyMode}
            onPress={() => runAction(() => saveAccuracyMode(mode))}
            testID={`accuracy-${mode}`}
          />
        ))}
      </View>
    </Card>
  );
}

function CheckRow({ issue, isSatisfied }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { resolveIssue } = useActions("permissions");
  const keyPrefix = `permissions.settings.row.${issue}`;
  const title = t(`${keyPrefix}.title`);
  const remedy = t(`permissions.issue.${issue}.action`);

  return (
    <ListRow
      icon={isSatisfied ? "check" : "alert-outline"}
      tone={isSatisfied ? "success" : "warning"}
      title={title}
      subtitle={t(`${keyPrefix}.${isSatisfied ? "satisfied" : "unsatisfied"}`)}
      action={
        isSatisfied ? null : (
          <Button
            variant="text"
            isCompact
            label={remedy}
            accessibilityLabel={`${remedy}: ${title}`}
            onPress={() => runAction(() => resolveIssue(issue))}
            testID={`location-remedy-${issue}`}
          />
        )
      }
    />
  );
}

export default function LocationSection() {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const access = useUserStore("permissions", (state) => state.access);
  const checks = listLocationChecks(access).filter(
    ({ issue }) => issue !== "battery" || device.platform === "android",
  );

  return (
    <>
      <AccuracyCard />
      <Card title={t("permissions.settings.title")} testID="location-access">
        <Text variant="caption">{t("permissions.settings.sharing")}</Text>
        {checks.map((check) => (
          <CheckRow key={check.issue} {...check} />
        ))}
      </Card>
    </>
  );
}
