import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Screen from "~/components/Screen";
import useCompany from "~/hooks/useCompany";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useMember from "~/hooks/useMember";

import Composer from "./Composer";
import EmptyThread from "./EmptyThread";
import MessageList from "./MessageList";
import MessageSheet from "./MessageSheet";
import TaskHeader from "./TaskHeader";
import useDialNumber from "~/hooks/useDialNumber";
import useThread from "./useThread";

export default function Thread({ route }) {
  const { t } = useTranslation();
  const { employeeId, taskId = null } = route.params;
  const address = useMemo(() => ({ employeeId, taskId }), [employeeId, taskId]);
  const { thread, side, rows, ...listState } = useThread(address);
  const { dispatchPhone } = useCompany();
  const employee = useMember(employeeId);
  const dialNumber = useDialNumber();
  const [selectedId, setSelectedId] = useState(null);

  const { name, phone } =
    side === "employee"
      ? { name: t("chat.dispatcher"), phone: dispatchPhone }
      : (employee ?? { name: t("chat.unknownEmployee") });
  useHeaderOptions({
    title: name,
    subtitle: side === "dispatch" ? employee?.currentStatus : null,
    actions: [
      phone && {
        icon: "phone-outline",
        label: t("chat.thread.call", { name }),
        onPress: () => dialNumber(phone),
        testID: "thread-call",
      },
    ],
  });

  return (
    <Screen
      isKeyboardAvoiding
      header={
        taskId ? (
          <TaskHeader taskId={taskId} storedTitle={thread?.taskTitle} />
        ) : null
      }
      footer={
        employee?.active === false ? (
          <Banner isRounded message={t("chat.thread.inactive", { name })} />
        ) : (
          <Composer address={address} />
        )
      }
      testID="thread-screen"
    >
      {rows.length > 0 ? (
        <MessageList rows={rows} paging={listState} onSelect={setSelectedId} />
      ) : (
        <EmptyThread state={listState} side={side} name={name} />
      )}
      <MessageSheet
        row={rows.find(({ message }) => message.id === selectedId)}
        canFlag={side === "dispatch"}
        onClose={() => setSelectedId(null)}
      />
    </Screen>
  );
}
