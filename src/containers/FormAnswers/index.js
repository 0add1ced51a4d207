import {
  isAnswered,
  listFormAttachments,
} from "@crewline/functions/domain/forms/answers";
import { isMediaField } from "@crewline/functions/domain/forms/fieldTypes";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import AttachmentRow from "~/containers/AttachmentRow";
import ScannedTag from "~/containers/FormField/ScannedTag";
import { useFormatters } from "~/lib/format";
import { createThemedStyles } from "~/theme";

/** The answers of a submitted response, read-only. It has no frame of its own. */
export default function FormAnswers({ response }) {
  const styles = useStyles();
  const { fields, values } = response;
  const gallery = listFormAttachments(fields, values);

  return (
    <View style={styles.list} testID="form-answers">
      {fields.map((field, index) => (
        <View
          key={field.key}
          style={[
            styles.answer,
            isMediaField(field) && styles.media,
            index > 0 && styles.divided,
          ]}
        >
          <Text variant="caption">{field.label}</Text>
          <Answer
            field={field}
            value={values[field.key]}
            gallery={gallery}
            submittedAt={response.submittedAt}
          />
        </View>
      ))}
    </View>
  );
}

function Answer({ field, value, gallery, submittedAt }) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();

  if (!isAnswered(value))
    return <Text color="secondary">{t("forms.notAnswered")}</Text>;
  if (field.type === "nfc") return <ScannedTag scan={value} />;
  if (isMediaField(field)) {
    return value.map((attachment) => (
      <AttachmentRow
        key={attachment.id}
        attachment={attachment}
        gallery={gallery}
        sentAt={submittedAt}
      />
    ));
  }

  let text = value;
  if (field.type === "number") text = formatDecimalInput(value);
  if (field.type === "bool") text = t(value ? "common.yes" : "common.no");
  return (
    <Text selectable variant={field.type === "text" ? "body" : "bodyStrong"}>
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  list: { gap: spacing.md },
  answer: { gap: 2 },
  media: { gap: spacing.sm },
  divided: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
