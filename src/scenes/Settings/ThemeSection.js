import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ChoiceButtons from "~/components/ChoiceButtons";
import usePreference from "~/hooks/usePreference";
import useRunAction from "~/hooks/useRunAction";

const THEME_MODES = ["system", "light", "dark"];

export default function ThemeSection() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [themeMode, saveThemeMode] = usePreference("themeMode");

  return (
    <Card title={t("settings.theme.title")}>
      <ChoiceButtons
        accessibilityLabel={t("settings.theme.title")}
        options={THEME_MODES.map((mode) => ({
          value: mode,
          label: t(`settings.theme.${mode}`),
          testID: `theme-${mode}`,
        }))}
        value={themeMode}
        onChange={(mode) => runAction(() => saveThemeMode(mode))}
      />
    </Card>
  );
}
