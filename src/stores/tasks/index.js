import { createStore } from "zustand/vanilla";

import { MINUTE_MS, toDateKey } from "~/lib/time";

import createWorkActions from "./createWorkActions";
import identifyTag from "./identifyTag";
import watchOfflineTasks from "./watchOfflineTasks";

// Polling also notices a changed clock or time zone, which a timer set for midnight would miss.
const DATE_CHECK_INTERVAL_MS = MINUTE_MS / 2;

export default function createTasksStore(scope) {
  const { appState, clock } = scope.adapters;
  const getTodayKey = () => toDateKey(clock.getNow());

  return createStore((set, get, store) => {
    function followDate() {
      const updateDate = () => set({ todayKey: getTodayKey() });
      const timer = setInterval(updateDate, DATE_CHECK_INTERVAL_MS);
      scope.addCleanup(() => clearInterval(timer));
      scope.addCleanup(appState.subscribe(updateDate));
      updateDate();
    }

    function keepTasksOffline() {
      let unwatchTasks = watchOfflineTasks(scope, get().todayKey);
      scope.addCleanup(() => unwatchTasks());
      scope.addCleanup(
        store.subscribe(({ todayKey }, previous) => {
          if (todayKey !== previous.todayKey) {
            unwatchTasks();
            unwatchTasks = watchOfflineTasks(scope, todayKey);
          }
        }),
      );
    }

    return {
      todayKey: getTodayKey(),
      ...createWorkActions(scope),
      identifyTag: (rawUid, task) => identifyTag(scope, rawUid, task),

      startSubscriptions() {
        followDate();
        if (scope.getUser().role === "employee") {
          keepTasksOffline();
        }
      },
    };
  });
}
