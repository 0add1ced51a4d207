import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "~/lib/format";

import useAdapters from "./useAdapters";
import useTodayKey from "./useTodayKey";

/** The route's `day` parameter. Without one it is today, and follows the date at midnight. */
export default function useSelectedDay() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const todayKey = useTodayKey();
  const day = useRoute().params?.day ?? todayKey;
  const isToday = day === todayKey;
  const [isPicking, setIsPicking] = useState(false);

  function selectDay(selectedDay) {
    haptics.playFeedback("selection");
    navigation.setParams({
      day: selectedDay === todayKey ? undefined : selectedDay,
    });
  }

  return {
    day,
    todayKey,
    isToday,
    isPicking,
    selectDay,
    closePicker: () => setIsPicking(false),
    label: isToday ? t("common.today") : formatDate(day),
    headerAction: {
      icon: "calendar-month-outline",
      label: t("common.chooseDate"),
      onPress: () => setIsPicking(true),
      testID: "choose-day",
    },
  };
}
