const READING = { icon: "cellphone-nfc", tone: "primary", isPulsing: true };
const UNAVAILABLE = { icon: "cellphone-nfc-off", tone: "neutral" };

/** How each phase looks and feels. `canRetry` offers another scan, and `isRecorded` the caller's next step. */
export default {
  waiting: READING,
  saving: READING,
  match: {
    icon: "check-bold",
    tone: "success",
    feedback: "success",
    isRecorded: true,
  },
  recorded: {
    icon: "check-bold",
    tone: "primary",
    feedback: "success",
    isRecorded: true,
  },
  mismatch: {
    icon: "alert",
    tone: "warning",
    feedback: "warning",
    isRecorded: true,
    canRetry: true,
  },
  cancelled: { icon: "cellphone-nfc", tone: "neutral", canRetry: true },
  failed: { icon: "alert", tone: "danger", feedback: "error", canRetry: true },
  unusable: {
    icon: "alert",
    tone: "danger",
    feedback: "error",
    canRetry: true,
  },
  unsaved: { icon: "alert", tone: "danger", feedback: "error", canRetry: true },
  disabled: { ...UNAVAILABLE, hasSettingsLink: true },
  unsupported: { ...UNAVAILABLE, hasSettingsLink: true },
};
