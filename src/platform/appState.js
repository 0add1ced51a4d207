import { AppState } from "react-native";

// iOS reports "inactive" during a permission prompt, while the app is still on screen.
const isForegroundState = (state) => state !== "background";

export default {
  isActive: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    let wasActive = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener("change", (state) => {
      if (isForegroundState(state) !== wasActive) {
        wasActive = !wasActive;
        listener(wasActive);
      }
    });
    return () => subscription.remove();
  },
};
