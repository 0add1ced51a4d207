import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import IconCircle from "~/components/IconCircle";
import ListRow from "~/components/ListRow";
import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import useRunAction from "~/hooks/useRunAction";
import useUserStore from "~/hooks/useUserStore";

function listSteps({ company, userCount, templateCount, tagCount }) {
  return [
    { name: "invite", routeName: "AdminInvite", isDone: userCount > 1 },
    {
      name: "phone",
      routeName: "AdminCompany",
      isDone: Boolean(company.dispatchPhone),
    },
    { name: "template", routeName: "AdminTemplate", isDone: templateCount > 0 },
    { name: "tag", routeName: "AdminTag", isDone: tagCount > 0 },
  ];
}

/** The first-run steps. They are shown until all are done or the admin hides them. */
export default function Checklist({ summary, onNavigate }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { isChecklistHidden, hideChecklist } = useUserStore(
    "admin",
    (state) => state,
  );
  const steps = listSteps(summary);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  if (!summary.isKnown || isChecklistHidden || doneCount === steps.length) {
    return null;
  }
  const progressText = t("admin.checklist.progress", {
    doneCount,
    stepCount: steps.length,
  });

  return (
    <Card isHighlighted testID="admin-checklist">
      <Text variant="heading" role="heading">
        {t("admin.checklist.title")}
      </Text>
      <Text variant="caption">{progressText}</Text>
      <ProgressBar
        progress={doneCount / steps.length}
        tone="success"
        accessibilityLabel={progressText}
      />
      {steps.map(({ name, routeName, isDone }, index) => (
        <ListRow
          key={name}
          leading={
            isDone ? (
              <IconCircle icon="check" tone="success" size={32} isSolid />
            ) : (
              <IconCircle label={String(index + 1)} size={32} />
            )
          }
          title={t(`admin.checklist.${name}.title`)}
          titleColor={isDone ? "secondary" : undefined}
          subtitle={t(
            isDone
              ? [`admin.checklist.${name}.doneHint`, "common.done"]
              : `admin.checklist.${name}.hint`,
          )}
          onPress={() => onNavigate(routeName)}
          testID={`checklist-${name}`}
        />
      ))}
      <Button
        variant="text"
        label={t("admin.checklist.hide")}
        onPress={() => runAction(hideChecklist)}
        testID="hide-checklist"
      />
    </Card>
  );
}
