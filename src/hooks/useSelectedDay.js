import { useNavigation, useRoute } from "@react-navigation/native";

import useAdapters from "./useAdapters";
import useTodayKey from "./useTodayKey";

/** The route's `day` parameter. Without one it is today, and follows the date at midnight. */
export default function useSelectedDay() {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const todayKey = useTodayKey();
  const day = useRoute().params?.day ?? todayKey;

  function selectDay(selectedDay) {
    haptics.playFeedback("selection");
    navigation.setParams({
      day: selectedDay === todayKey ? undefined : selectedDay,
    });
  }

  return { day, todayKey, isToday: day === todayKey, selectDay };
}
