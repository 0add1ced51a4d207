import { useRef } from "react";
import { useTranslation } from "react-i18next";

import FieldsCard from "~/components/FieldsCard";
import FormTextField from "~/components/FormTextField";
import Screen from "~/components/Screen";
import { createThemedStyles, useTheme } from "~/theme";

import AssigneeSection from "./AssigneeSection";
import DetailsSection from "./DetailsSection";
import LocationSection from "./LocationSection";
import ProofSection from "./ProofSection";
import RepeatSection from "./RepeatSection";
import SaveBar from "./SaveBar";
import ScheduleSection from "./ScheduleSection";
import useInitialValues from "./useInitialValues";
import useTaskEditorForm from "./useTaskEditorForm";

const ADDRESS_FIELD_HEIGHT = 92;
// In the order of the cards.
const FIELDS_BY_SECTION = {
  where: ["title", "address", "pin"],
  when: ["schedule"],
  repeat: ["repeat"],
  details: ["description", "contactName", "contactPhone"],
};

export default function TaskForm({ mode, sourceTask, params }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const scrollRef = useRef(null);
  const sectionYsRef = useRef({});
  const editedTask = mode === "edit" ? sourceTask : null;
  const initialValues = useInitialValues({ mode, sourceTask, params });

  function scrollToSection(section) {
    scrollRef.current?.scrollTo({
      y: sectionYsRef.current[section] - spacing.lg,
    });
  }

  function scrollToFirstError(errors) {
    scrollToSection(
      Object.keys(FIELDS_BY_SECTION).find((name) =>
        FIELDS_BY_SECTION[name].some((field) => field in errors),
      ),
    );
  }

  /** Moves the address field to the top, so that the keyboard leaves its matches visible. */
  function scrollToAddress({ nativeEvent: { layout } }) {
    scrollRef.current?.scrollTo({
      y: sectionYsRef.current.where + layout.y - ADDRESS_FIELD_HEIGHT,
    });
  }

  function handleSectionLayout(section, { nativeEvent }) {
    const isFirstLayout = !(section in sectionYsRef.current);
    sectionYsRef.current[section] = nativeEvent.layout.y;
    if (isFirstLayout && section === params.section) {
      scrollToSection(section);
    }
  }

  const form = useTaskEditorForm({
    editedTask,
    flagId: params.flagId,
    initialValues,
    onInvalid: scrollToFirstError,
  });
  const { control } = form;

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      footer={<SaveBar form={form} isEditing={Boolean(editedTask)} />}
      testID="task-editor"
    >
      <FieldsCard onLayout={(event) => handleSectionLayout("where", event)}>
        <FormTextField
          control={control}
          name="title"
          label={t("editor.title")}
          placeholder={t("editor.titlePlaceholder")}
          autoFocus={mode === "new"}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("address")}
          testID="task-title"
        />
        <LocationSection
          form={form}
          initialValues={initialValues}
          onMatchesLayout={scrollToAddress}
        />
      </FieldsCard>
      <FieldsCard
        onLayout={(event) => handleSectionLayout("when", event)}
        style={{ paddingBottom: spacing.sm }}
      >
        <ScheduleSection control={control} />
      </FieldsCard>
      <FieldsCard>
        <AssigneeSection control={control} editedTask={editedTask} />
      </FieldsCard>
      {editedTask ? null : (
        <FieldsCard
          onLayout={(event) => handleSectionLayout("repeat", event)}
          style={styles.switchCard}
        >
          <RepeatSection control={control} />
        </FieldsCard>
      )}
      <FieldsCard onLayout={(event) => handleSectionLayout("details", event)}>
        <DetailsSection form={form} />
      </FieldsCard>
      <FieldsCard>
        <ProofSection control={control} />
      </FieldsCard>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  switchCard: { paddingVertical: spacing.sm },
}));
