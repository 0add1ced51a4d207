import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Card from "~/components/Card";
import Text from "~/components/Text";
import useDialNumber from "~/hooks/useDialNumber";
import useDirections from "~/hooks/useDirections";
import { useFormatters } from "~/lib/format";
import { hasPin } from "~/lib/tasks/dayRules";
import { createThemedStyles, useIsLargeText } from "~/theme";

import MapPreview from "./MapPreview";

/** Where the task is, whom to ask for, and what to do there. */
export default function SiteCard({ task, number, distanceM, onOpenChat }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistanceKm } = useFormatters();
  const isLargeText = useIsLargeText();
  const dialNumber = useDialNumber();
  const openDirections = useDirections();
  const { address, contactName, contactPhone, description } = task;
  const contact = [contactName, contactPhone]
    .filter(Boolean)
    .join(isLargeText ? "\n" : " · ");

  const buttons = [
    (hasPin(task) || address) && {
      id: "navigate",
      icon: "directions",
      onPress: () => openDirections(task),
    },
    contactPhone && {
      id: "call",
      icon: "phone",
      onPress: () => dialNumber(contactPhone),
    },
    onOpenChat && {
      id: "chat",
      icon: "message-text-outline",
      onPress: onOpenChat,
    },
  ].filter(Boolean);

  return (
    <Card isFlush>
      {hasPin(task) ? <MapPreview task={task} number={number} /> : null}
      <View style={styles.body}>
        <View>
          <View style={styles.addressLine}>
            <Text
              variant="title"
              color={address ? "text" : "secondary"}
              selectable
              style={styles.address}
            >
              {address ?? t("tasks.card.noAddress")}
            </Text>
            {Number.isFinite(distanceM) ? (
              <Text variant="secondary" testID="task-distance">
                {formatDistanceKm(distanceM)}
              </Text>
            ) : null}
          </View>
          {contact ? (
            <Text variant="caption" selectable>
              {contact}
            </Text>
          ) : null}
        </View>
        {description ? <Text selectable>{description}</Text> : null}
        {buttons.length > 0 ? (
          <ButtonRow>
            {buttons.map(({ id, ...button }) => (
              <Button
                key={id}
                variant="tonal"
                isCompact
                style={styles.button}
                label={t(`taskDetail.${id}`)}
                testID={`task-${id}`}
                {...button}
              />
            ))}
          </ButtonRow>
        ) : null}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  body: { gap: spacing.md, padding: 14 },
  addressLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  address: { flexShrink: 1 },
  // Three buttons then fit one row on a 320-wide screen.
  button: { paddingHorizontal: spacing.xs },
}));
