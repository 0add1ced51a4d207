import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useToast } from "~/components/FeedbackProvider";

import useAdapters from "./useAdapters";

/** Ways for a dispatcher to reach `member`. */
export default function useMemberContact(member) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useAdapters();
  const showToast = useToast();

  return {
    async callMember() {
      const { name, phone } = member;
      if (!phone) {
        showToast(t("board.member.noPhone", { name }));
      } else if (!(await links.dialNumber(phone))) {
        showToast(t("board.member.noDialler", { phone }));
      }
    },

    /** Opens the thread of `taskId`, or the general thread without one. */
    messageMember: (taskId) =>
      navigation.navigate("Thread", { employeeId: member.id, taskId }),
  };
}
