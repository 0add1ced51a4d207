import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";

import getNextStep from "./getNextStep";

// Each step takes the place of the last, so a double tap would take two steps that cannot be undone.
const STEP_LOCK_MS = 600;

function useIsStepLocked(status) {
  const [unlockedStatus, setUnlockedStatus] = useState(status);
  useEffect(() => {
    const timer = setTimeout(() => setUnlockedStatus(status), STEP_LOCK_MS);
    return () => clearTimeout(timer);
  }, [status]);
  return status !== unlockedStatus;
}

/** `actions` is the result of `useStatusActions`. */
export default function NextStepBar({
  task,
  formResponse,
  actions,
  onScan,
  onOpenForm,
}) {
  const { t } = useTranslation();
  const isLocked = useIsStepLocked(task.status);
  const step = getNextStep(task, formResponse);
  const buttonsByStep = {
    accept: { icon: "check", onPress: () => actions.changeStatus("accepted") },
    depart: {
      icon: "navigation-variant",
      onPress: () => actions.changeStatus("en_route"),
    },
    scan: { icon: "nfc", onPress: onScan },
    start: { icon: "wrench", onPress: actions.startWork },
    fillForm: { icon: "clipboard-text-outline", onPress: onOpenForm },
    finish: { icon: "check-circle", onPress: actions.finishTask },
  };

  return (
    <>
      {step === "depart" ? (
        <Button
          variant="tonal"
          label={t("taskDetail.next.alreadyOnSite")}
          isDisabled={isLocked}
          onPress={actions.startOnSite}
          testID="already-on-site"
        />
      ) : null}
      <Button
        {...buttonsByStep[step]}
        label={t(`taskDetail.next.${step}`)}
        isDisabled={isLocked}
        testID="next-step"
      />
    </>
  );
}
