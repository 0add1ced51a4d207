import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import AttentionRow from "~/containers/AttentionRow";
import AttentionSheet from "~/containers/AttentionSheet";
import useDocuments from "~/hooks/useDocuments";
import useNow from "~/hooks/useNow";
import { toFlagItem } from "~/lib/dispatch/attentionItems";
import { getTaskFlagsQuery } from "~/network/queries/flags";

function compareFlags(left, right) {
  return (
    Boolean(left.reviewedAt) - Boolean(right.reviewedAt) || right.at - left.at
  );
}

export default function TaskFlags({ task }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [openItem, setOpenItem] = useState(null);
  const { documents: flags } = useDocuments(
    getTaskFlagsQuery(task.companyId, task.id),
  );
  if (flags.length === 0) return null;

  return (
    <Card
      title={t("board.attention.flags")}
      hasError={flags.some(({ reviewedAt }) => !reviewedAt)}
      testID="task-flags"
    >
      {[...flags].sort(compareFlags).map((flag) => (
        <AttentionRow
          key={flag.id}
          item={toFlagItem(flag)}
          nowMs={nowMs}
          onPress={setOpenItem}
        />
      ))}
      {openItem ? (
        <AttentionSheet
          item={openItem}
          isTaskShown
          onClose={() => setOpenItem(null)}
        />
      ) : null}
    </Card>
  );
}
