import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import AssigneeSheet from "~/containers/AssigneeSheet";
import useActions from "~/hooks/useActions";
import useAttentionText from "~/hooks/useAttentionText";
import useDispatchActions from "~/hooks/useDispatchActions";
import useMember from "~/hooks/useMember";
import useMemberContact from "~/hooks/useMemberContact";
import useNow from "~/hooks/useNow";
import useReviewItems from "~/hooks/useReviewItems";
import useRunAction from "~/hooks/useRunAction";
import useTask from "~/hooks/useTask";
import listRemedies from "~/lib/dispatch/listRemedies";
import { createThemedStyles } from "~/theme";

import RemedyRow from "./RemedyRow";

/** The remedies of one attention item. Mount it to open it. `isTaskShown` leaves out "Open task". */
export default function AttentionSheet({ item, isTaskShown, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const reviewItems = useReviewItems();
  const runAction = useRunAction();
  const { reviewFlag } = useActions("dispatch");
  const { task } = useTask(item.taskId);
  const actions = useDispatchActions(task);
  const member = useMember(item.userId);
  const { callMember, messageMember } = useMemberContact(member);
  const { title, summary, detail } = useAttentionText(item, useNow());
  const [isAssigning, setIsAssigning] = useState(false);
  const isReviewed = Boolean(item.flag?.reviewedAt);
  const unreviewedFlag = isReviewed ? null : item.flag;

  const closeAndRun = (action) => () => {
    onClose();
    action();
  };

  /** Reviews the flag when `remedy` resolves to true. */
  async function reviewIfDone(remedy) {
    if ((await remedy) && unreviewedFlag) {
      await runAction(() => reviewFlag(unreviewedFlag));
    }
  }

  function openEditor(section) {
    navigation.navigate("TaskEditor", {
      taskId: task.id,
      flagId: unreviewedFlag?.id,
      section,
    });
  }

  const handlersByRemedy = {
    reassign: () => setIsAssigning(true),
    reschedule: closeAndRun(() => openEditor("when")),
    edit: closeAndRun(() => openEditor()),
    waive: closeAndRun(() => reviewIfDone(actions.waiveScan())),
    cancel: closeAndRun(() => reviewIfDone(actions.cancelTask())),
    open: closeAndRun(() =>
      navigation.navigate("TaskDetail", { taskId: item.taskId }),
    ),
    openEmployee: closeAndRun(() =>
      navigation.navigate("Employee", {
        userId: item.userId,
        day: task?.scheduledDate,
      }),
    ),
  };

  if (isAssigning && task) {
    return (
      <AssigneeSheet
        isOpen
        task={task}
        onClose={onClose}
        onSelect={(userId) => reviewIfDone(actions.assignTask(userId))}
      />
    );
  }

  const threadTaskId = task?.assigneeId === item.userId ? task.id : undefined;
  const remedies = listRemedies(item.kind, task).filter(
    (name) => !(isTaskShown && name === "open"),
  );

  return (
    <Sheet isOpen onClose={onClose} title={title} testID="attention-sheet">
      <View style={styles.group}>
        <Text variant="secondary">{summary}</Text>
        {detail ? <Text>{detail}</Text> : null}
      </View>
      {member?.active ? (
        <ButtonRow>
          <Button
            variant="tonal"
            icon="phone"
            label={t("board.member.call")}
            onPress={closeAndRun(callMember)}
            testID="call-member"
          />
          <Button
            variant="tonal"
            icon="message-text-outline"
            label={t("board.member.message")}
            onPress={closeAndRun(() => messageMember(threadTaskId))}
            testID="message-member"
          />
        </ButtonRow>
      ) : null}
      <View style={styles.group}>
        {remedies.map((name) => (
          <RemedyRow
            key={name}
            name={name}
            isAssigned={Boolean(task?.assigneeId)}
            onPress={handlersByRemedy[name]}
          />
        ))}
      </View>
      {isReviewed ? null : (
        <Button
          icon="check"
          label={t("board.attention.review")}
          onPress={closeAndRun(() => reviewItems([item]))}
          testID="mark-reviewed"
        />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { gap: spacing.xs },
}));
