import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import IconCircle from "~/components/IconCircle";
import Text from "~/components/Text";
import useUserStore from "~/hooks/useUserStore";
import { createThemedStyles } from "~/theme";

const ICONS_BY_FACT = {
  notifications: { messages: "message-alert-outline" },
  foreground: { shared: "eye-outline", private: "eye-off-outline" },
  background: { shared: "eye-outline", choice: "gesture-tap" },
  battery: { choice: "gesture-tap" },
};

/** Gives the reason for a permission before the system asks for it. */
export default function PermissionPrompt() {
  const { t } = useTranslation();
  const styles = useStyles();
  const prompt = useUserStore("permissions", (state) => state.prompt);
  if (!prompt) return null;

  const { stepName, opensSettings, submitAnswer } = prompt;
  const keyPrefix = `permissions.prompt.${stepName}`;

  return (
    <Dialog
      isOpen
      onClose={() => submitAnswer(false)}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      testID={`permission-prompt-${stepName}`}
      actions={
        <>
          <Button
            variant="text"
            isCompact
            label={t("permissions.notNow")}
            onPress={() => submitAnswer(false)}
            testID="permission-decline"
          />
          <Button
            label={t(opensSettings ? "common.openSettings" : "common.continue")}
            onPress={() => submitAnswer(true)}
            testID="permission-accept"
          />
        </>
      }
    >
      {Object.entries(ICONS_BY_FACT[stepName]).map(([fact, icon]) => (
        <View key={fact} style={styles.fact}>
          <IconCircle icon={icon} size={36} />
          <Text variant="secondary" color="text" style={styles.text}>
            {t(`${keyPrefix}.${fact}`)}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fact: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, alignSelf: "center" },
}));
