import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ChoiceButtons from "~/components/ChoiceButtons";
import DatePickerDialog from "~/components/DatePickerDialog";
import FieldError from "~/components/FieldError";
import FieldsCard from "~/components/FieldsCard";
import SelectField from "~/components/SelectField";
import useTodayKey from "~/hooks/useTodayKey";
import { useFormatters } from "~/lib/format";
import { createThemedStyles } from "~/theme";

import { getPresets, setPeriodEnd } from "./periods";

export default function PeriodCard({ period, onChange, error }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, locale } = useFormatters();
  const presets = getPresets(useTodayKey(), locale.firstWeekday);
  const [editedEnd, setEditedEnd] = useState(null);

  const presetNames = Object.keys(presets);
  const isSelected = (name) =>
    presets[name].fromDay === period.fromDay &&
    presets[name].toDay === period.toDay;

  return (
    <FieldsCard title={t("export.period")}>
      <ChoiceButtons
        variant="chips"
        accessibilityLabel={t("export.period")}
        options={presetNames.map((value) => ({
          value,
          label: t(`export.preset.${value}`),
        }))}
        value={presetNames.find(isSelected)}
        onChange={(name) => onChange(presets[name])}
      />
      <View style={styles.fields}>
        {["fromDay", "toDay"].map((endName) => (
          <View key={endName} style={styles.field}>
            <SelectField
              label={t(`export.${endName}`)}
              value={formatDate(period[endName])}
              onPress={() => setEditedEnd(endName)}
            />
          </View>
        ))}
      </View>
      <FieldError message={error} />
      {editedEnd ? (
        <DatePickerDialog
          isOpen
          title={t(`export.${editedEnd}`)}
          value={period[editedEnd]}
          onConfirm={(day) => onChange(setPeriodEnd(period, editedEnd, day))}
          onClose={() => setEditedEnd(null)}
        />
      ) : null}
    </FieldsCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  field: { flexGrow: 1, flexBasis: 144 },
}));
