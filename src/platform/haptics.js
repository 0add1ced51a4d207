import * as Haptics from "expo-haptics";

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;

const FEEDBACK_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Success),
  warning: () => Haptics.notificationAsync(Warning),
  error: () => Haptics.notificationAsync(Failure),
};

export default {
  playFeedback(type) {
    FEEDBACK_PLAYERS[type]();
  },
};
