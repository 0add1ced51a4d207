import { useNavigation } from "@react-navigation/native";

import { useToast } from "~/components/FeedbackProvider";
import useAdapters from "~/hooks/useAdapters";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useSchemaForm from "~/hooks/useSchemaForm";

/**
 * A useSchemaForm form that guards unsaved changes. `onSave` resolves to a
 * message; the screen then closes and a toast shows it.
 */
export default function useEditorForm({ onSave, ...formOptions }) {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const form = useSchemaForm({
    ...formOptions,
    onSubmit: async (values) => closeEditor(await onSave(values)),
  });
  const allowLeaving = useLeaveGuard(form.isDirty);

  function closeEditor(message) {
    haptics.playFeedback("success");
    allowLeaving();
    // The user can leave while a request is in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showToast(message);
  }

  return { ...form, closeEditor };
}
