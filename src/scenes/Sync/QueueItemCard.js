import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Card from "~/components/Card";
import { useConfirm } from "~/components/FeedbackProvider";
import FieldError from "~/components/FieldError";
import IconButton from "~/components/IconButton";
import ListRow from "~/components/ListRow";
import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import useErrorMessage from "~/hooks/useErrorMessage";
import useRunAction from "~/hooks/useRunAction";
import useUserScope from "~/hooks/useUserScope";
import { useFormatters } from "~/lib/format";
import operations from "~/sync/operations";
import { hasItemFailed } from "~/sync/queue/createSyncQueue";

/** Several `items` are parts of one action, and the latest describes it. */
export default function QueueItemCard({ items, nowMs, style }) {
  const item = items.at(-1);
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { queue, sender } = useUserScope();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const getErrorMessage = useErrorMessage();
  const progress = useStore(
    queue.state,
    ({ progressById }) => progressById[item.id],
  );
  const { icon, title, detail } = operations[item.type].describeItem(
    item.payload,
    t,
  );
  const hasFailed = hasItemFailed(item);

  async function requestDiscard() {
    const isConfirmed = await confirm({
      title: t("sync.discard.title", { title }),
      message: t("sync.discard.message", { detail }),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() =>
        Promise.all(items.map(({ id }) => sender.discardItem(id))),
      );
    }
  }

  const discardButton = (
    <IconButton
      icon="trash-can-outline"
      accessibilityLabel={t("sync.discard.label", { title })}
      onPress={requestDiscard}
    />
  );

  return (
    <Card
      hasError={hasFailed}
      style={style}
      testID={hasFailed ? "failed-item" : "pending-item"}
    >
      <ListRow
        icon={icon}
        tone={hasFailed ? "danger" : "primary"}
        title={title}
        subtitle={`${detail}\n${formatDateTime(item.createdAt, nowMs)}`}
        action={hasFailed ? null : discardButton}
      />
      {progress === undefined ? null : (
        <ProgressBar progress={progress} accessibilityLabel={title} />
      )}
      {item.lastError && !hasFailed ? (
        <Text variant="caption">
          {t("sync.retrying", { reason: getErrorMessage(item.lastError) })}
        </Text>
      ) : null}
      {hasFailed ? (
        <>
          <FieldError message={getErrorMessage(item.lastError)} />
          <ButtonRow>
            <Button
              variant="dangerTonal"
              label={t("common.discard")}
              onPress={requestDiscard}
            />
            <Button
              variant="tonal"
              icon="refresh"
              label={t("common.retry")}
              onPress={() => sender.retryItem(item.id)}
            />
          </ButtonRow>
        </>
      ) : null}
    </Card>
  );
}
