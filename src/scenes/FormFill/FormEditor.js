import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import { useToast } from "~/components/FeedbackProvider";
import Screen from "~/components/Screen";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useRunAction from "~/hooks/useRunAction";
import { createThemedStyles } from "~/theme";

import DraftField from "./DraftField";
import ProgressHeader from "./ProgressHeader";
import useDraftForm from "./useDraftForm";

/** `task` is null when it is no longer the user's open task. */
export default function FormEditor({ form, task, hasTaskChanged, hasDraft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { submitForm } = useActions("forms");
  const runAction = useRunAction();
  const showToast = useToast();
  const { control, handleSubmit } = useDraftForm(form);
  const scrollRef = useRef(null);
  const listRef = useRef(null);
  const cardsByKey = useRef(new Map());

  async function submitAnswers(values) {
    if (await runAction(() => submitForm(form, values))) {
      haptics.playFeedback("success");
      showToast(t("forms.submitted"));
      navigation.goBack();
    }
  }

  function showFirstError(errors) {
    const invalidFields = form.fields.filter(({ key }) => errors[key]);
    cardsByKey.current
      .get(invalidFields[0].key)
      .measureLayout(listRef.current, (_x, y) =>
        scrollRef.current.scrollTo({ y, animated: true }),
      );
    haptics.playFeedback("error");
    AccessibilityInfo.announceForAccessibility(
      t("forms.fixErrors", { count: invalidFields.length }),
    );
  }

  function handleSubmitPress() {
    Keyboard.dismiss();
    return handleSubmit(submitAnswers, showFirstError)();
  }

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      header={<ProgressHeader form={form} hasDraft={hasDraft} />}
      footer={
        <Button
          label={t("forms.submit")}
          onPress={handleSubmitPress}
          testID="submit-form"
        />
      }
      testID="form-fill"
    >
      <View ref={listRef} collapsable={false} style={styles.list}>
        {hasTaskChanged ? (
          <Banner
            isRounded
            tone="warning"
            icon="alert-outline"
            message={t("forms.taskChanged")}
          />
        ) : null}
        {form.fields.map((field) => (
          <DraftField
            key={field.key}
            form={form}
            field={field}
            task={task}
            control={control}
            cardRef={(card) => {
              cardsByKey.current.set(field.key, card);
            }}
          />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { gap: spacing.md },
}));
