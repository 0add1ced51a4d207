import { useTranslation } from "react-i18next";

import { useConfirm, useToast } from "~/components/FeedbackProvider";

import useActions from "./useActions";
import useAdapters from "./useAdapters";
import useRunAction from "./useRunAction";

/** Returns `reviewItems(items)`, which marks attention items reviewed. More than one needs a confirmation. */
export default function useReviewItems() {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { reviewAttentionItems } = useActions("dispatch");
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showToast = useToast();

  return async function reviewItems(items) {
    const isConfirmed =
      items.length === 1 ||
      (await confirm({
        title: t("board.confirm.reviewAll.title", { count: items.length }),
        message: t("board.confirm.reviewAll.message"),
        confirmLabel: t("board.attention.review"),
      }));
    if (isConfirmed && (await runAction(() => reviewAttentionItems(items)))) {
      haptics.playFeedback("success");
      showToast(t("board.attention.reviewedToast"));
    }
  };
}
