import { WORKFLOW_STATUSES } from "@crewline/functions/domain/tasks/statuses";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import { createThemedStyles, useTheme } from "~/theme";

const MAX_LABEL_FONT_SCALE = 1.2;

export default function Stepper({ status }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const currentIndex = WORKFLOW_STATUSES.indexOf(status);
  const tone = status === "done" ? "success" : "primary";

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t("taskDetail.step", {
        status: t(`common.taskStatus.${status}`),
        number: currentIndex + 1,
        count: WORKFLOW_STATUSES.length,
      })}
      style={styles.row}
      testID={`stepper-${status}`}
    >
      {WORKFLOW_STATUSES.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              {
                backgroundColor:
                  index <= currentIndex ? tones[tone].text : colors.divider,
              },
            ]}
          />
          <Text
            variant="small"
            align="center"
            color={index === currentIndex ? tone : "secondary"}
            weight={index === currentIndex ? "bold" : "regular"}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {t(`common.taskStatus.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  row: { flexDirection: "row", gap: spacing.xs, marginTop: spacing.sm },
  // Growing from the label's width keeps the longest label whole on a narrow phone.
  step: { flexGrow: 1, flexShrink: 1, minWidth: 40, gap: spacing.xs },
  bar: { height: 6, borderRadius: radii.pill },
}));
