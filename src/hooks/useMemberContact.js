import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useToast } from "~/components/FeedbackProvider";

import useDialNumber from "./useDialNumber";

/** Ways for a dispatcher to reach `member`. */
export default function useMemberContact(member) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialNumber = useDialNumber();
  const showToast = useToast();

  return {
    async callMember() {
      const { name, phone } = member;
      if (phone) {
        await dialNumber(phone);
      } else {
        showToast(t("board.member.noPhone", { name }));
      }
    },

    /** Opens the thread of `taskId`, or the general thread without one. */
    messageMember: (taskId) =>
      navigation.navigate(
        "Thread",
        { employeeId: member.id, taskId },
        { pop: true },
      ),
  };
}
