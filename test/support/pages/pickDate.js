import { fireEvent } from "@testing-library/react-native";
import { Calendar } from "react-native-paper-dates";

import { getDayRange } from "~/lib/time";

/** Chooses `day` in the open date picker, whose calendar draws no days without a layout. */
export default async function pickDate(phone, day) {
  await phone.screen.findByTestId("date-picker");
  // `Calendar` is a memo, and the tree holds the component that it wraps.
  fireEvent(phone.screen.UNSAFE_getByType(Calendar.type), "change", {
    date: new Date(getDayRange(day).startMs),
  });
}
