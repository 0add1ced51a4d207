import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import usePlannedTimeFormatter from "~/hooks/usePlannedTimeFormatter";
import { useFormatters } from "~/lib/format";
import { createThemedStyles, useIsLargeText } from "~/theme";

const PILLS_BY_STATE = {
  ready: { tone: "success", icon: "check" },
  check: { tone: "warning", icon: "help-circle-outline" },
  invalid: { tone: "danger", icon: "alert-circle-outline" },
  duplicate: { tone: "neutral", icon: "content-duplicate" },
  imported: { tone: "neutral", icon: "check-all" },
};

export default function RowCard({ item, onPressAssignee, onPressAddress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatDate } = useFormatters();
  const formatPlannedTime = usePlannedTimeFormatter();
  const { rowNumber, state, row, task, assignee, location, errors = [] } = item;

  const details = [
    t("import.row", { rowNumber }),
    row && formatDate(row.date),
    task && formatPlannedTime(task),
  ];

  return (
    <Card style={styles.card} testID={`import-row-${rowNumber}`}>
      <View style={isLargeText ? styles.stackedHeading : styles.heading}>
        <Text
          variant="title"
          numberOfLines={2}
          color={task ? undefined : "secondary"}
          style={!isLargeText && styles.fill}
        >
          {item.title ?? t("import.untitled")}
        </Text>
        <Pill
          label={t(`import.state.${state}`)}
          {...PILLS_BY_STATE[state]}
          style={!isLargeText && styles.pill}
        />
      </View>
      <Text variant="caption">{details.filter(Boolean).join(" · ")}</Text>
      {state === "duplicate" ? (
        <Text variant="caption">
          {t("import.duplicateOf", { rowNumber: item.firstRowNumber })}
        </Text>
      ) : null}
      {errors.map(({ reason, values }) => (
        <Text key={reason} variant="secondary" color="danger">
          {t([`import.rowError.${reason}`, `errors.${reason}`], {
            value: values.value?.slice(0, 40),
          })}
        </Text>
      ))}
      {task && row.assignee ? (
        <Question
          icon="account-outline"
          isUnresolved={assignee.isUnresolved}
          {...describeAssignee(item, t)}
          onPress={() => onPressAssignee(item)}
        />
      ) : null}
      {task && row.address ? (
        <Question
          icon={location.pin ? "map-marker-outline" : "map-marker-off-outline"}
          isUnresolved={location.isUnresolved}
          {...describeLocation(item, t)}
          onPress={() => onPressAddress(item)}
        />
      ) : null}
    </Card>
  );
}

function describeAssignee({ row, assignee }, t) {
  if (!assignee.isUnresolved) {
    return { title: assignee.user?.name ?? t("import.unassigned") };
  }
  return {
    title: row.assignee,
    hint: t("import.assigneeHint", {
      count: assignee.candidates.length,
      name: assignee.candidates[0]?.name,
    }),
  };
}

function describeLocation({ row, location: { match, pin, isUnresolved } }, t) {
  if (isUnresolved) {
    return {
      title: row.address,
      hint: t(`import.pinHint.${match?.precision ?? "none"}`, {
        label: match?.label,
      }),
    };
  }
  if (pin === match && match?.isExact) {
    return { title: match.label };
  }
  return {
    title: row.address,
    hint: t(pin ? "import.pinConfirmed" : "import.noPin"),
  };
}

function Question({ icon, title, hint, isUnresolved, onPress }) {
  const styles = useStyles();
  const color = isUnresolved ? "warning" : "secondary";

  return (
    <Touchable
      onPress={onPress}
      style={[styles.question, isUnresolved && styles.unresolved]}
    >
      <Icon name={icon} size={20} color={color} />
      <View style={styles.fill}>
        <Text variant="secondary" color="text" numberOfLines={2}>
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" color={color}>
            {hint}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" size={20} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing, tones }) => ({
  card: { gap: spacing.xs },
  heading: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  stackedHeading: { alignItems: "flex-start", gap: spacing.xs },
  fill: { flex: 1 },
  pill: { maxWidth: "55%" },
  question: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.field,
  },
  unresolved: {
    marginTop: spacing.xs,
    backgroundColor: tones.warning.container,
  },
}));
