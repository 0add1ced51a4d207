import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import Screen from "~/components/Screen";
import FormAnswers from "~/containers/FormAnswers";
import useNow from "~/hooks/useNow";
import useUserScope from "~/hooks/useUserScope";
import { useFormatters } from "~/lib/format";

export default function SubmittedForm({ response }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { sender } = useUserScope();
  const nowMs = useNow();

  const bannersBySyncState = {
    pending: {
      tone: "neutral",
      icon: "clock-outline",
      message: t("forms.waitingToSend"),
    },
    failed: {
      tone: "danger",
      icon: "alert-circle",
      message: t("forms.sendFailed"),
      action: {
        label: t("common.retry"),
        onPress: () => sender.retryItem(response.queueItemId),
      },
    },
    sent: {
      tone: "success",
      icon: "check-circle",
      message: t("forms.submittedAt", {
        time: formatDateTime(response.submittedAt, nowMs),
      }),
    },
  };

  return (
    <Screen isScrollable testID="submitted-form">
      <Banner isRounded {...bannersBySyncState[response.syncState ?? "sent"]} />
      <Card>
        <FormAnswers response={response} />
      </Card>
    </Screen>
  );
}
