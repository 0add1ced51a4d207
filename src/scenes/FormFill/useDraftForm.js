import { useEffect } from "react";
import { useForm } from "react-hook-form";

import useUserScope from "~/hooks/useUserScope";
import { useFormatters } from "~/lib/format";

import resolveAnswers from "./resolveAnswers";

/**
 * A react-hook-form instance that mirrors the draft. Inputs write to the store,
 * as do pickers and recovery, so the two cannot disagree.
 */
export default function useDraftForm({ taskId, fields }) {
  const { forms: store } = useUserScope().stores;
  const { parseDecimal } = useFormatters();
  const { control, getFieldState, getValues, handleSubmit, setValue } = useForm(
    {
      defaultValues: store.getState().draftsByTaskId[taskId]?.values,
      resolver: resolveAnswers,
      context: { fields, parseDecimal },
      shouldFocusError: false,
    },
  );

  useEffect(() => {
    function copyChangedAnswers({ draftsByTaskId }) {
      for (const { key } of fields) {
        const value = draftsByTaskId[taskId]?.values[key] ?? null;
        // react-hook-form clones arrays and objects, so identity says nothing.
        if (JSON.stringify(value) !== JSON.stringify(getValues(key) ?? null)) {
          setValue(key, value, { shouldValidate: getFieldState(key).invalid });
        }
      }
    }
    copyChangedAnswers(store.getState());
    return store.subscribe(copyChangedAnswers);
  }, [fields, getFieldState, getValues, setValue, store, taskId]);

  return { control, handleSubmit };
}
