import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Screen from "~/components/Screen";
import Text from "~/components/Text";
import LocationBanner from "~/containers/LocationBanner";
import useCompany from "~/hooks/useCompany";
import useCurrentUser from "~/hooks/useCurrentUser";
import useDocuments from "~/hooks/useDocuments";
import useNow from "~/hooks/useNow";
import useRefreshControl from "~/hooks/useRefreshControl";
import { getDayRange, toDateKey } from "~/lib/time";
import summarizeStatuses from "~/lib/workStatus/summarizeStatuses";
import { getStatusEntriesQuery } from "~/network/queries/workStatus";
import { createThemedStyles } from "~/theme";

import StatusButton from "./StatusButton";
import TodayCard from "./TodayCard";
import useChooseStatus from "./useChooseStatus";

export default function Status({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id: userId, companyId, currentStatus, statusAt } = useCurrentUser();
  const { statuses, statusKinds } = useCompany();
  const refreshControl = useRefreshControl();
  const chooseStatus = useChooseStatus({
    // From the chip on Tasks, the screen is a picker.
    onChosen: () => {
      if (!route.params?.isTopLevel && navigation.isFocused())
        navigation.goBack();
    },
  });
  // useNow can lag behind a status that was just set, which must count at once.
  const nowMs = Math.max(useNow(), (statusAt ?? 0) + 1);

  const dayRange = getDayRange(toDateKey(nowMs));
  const { documents: entries, ...entriesState } = useDocuments(
    getStatusEntriesQuery({ companyId, userId, ...dayRange }),
  );
  const currentEntry = entries.findLast(({ at }) => at === statusAt);

  return (
    <Screen
      isScrollable
      header={<LocationBanner />}
      refreshControl={refreshControl}
      testID="status-screen"
    >
      <Text variant="headline" role="heading">
        {t("status.question")}
      </Text>
      <View role="radiogroup" style={styles.buttons}>
        {statuses.map((status) => (
          <StatusButton
            key={status}
            status={status}
            kind={statusKinds[status]}
            current={
              status === currentStatus
                ? { at: statusAt, ...currentEntry }
                : null
            }
            nowMs={nowMs}
            onPress={() => chooseStatus(status)}
          />
        ))}
      </View>
      <TodayCard
        summary={summarizeStatuses(entries, { ...dayRange, nowMs })}
        {...entriesState}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { gap: spacing.md },
}));
