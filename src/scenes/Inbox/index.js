import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Fab from "~/components/Fab";
import FieldError from "~/components/FieldError";
import Icon from "~/components/Icon";
import OptionSheet from "~/components/OptionSheet";
import Screen from "~/components/Screen";
import SearchField from "~/components/SearchField";
import SkeletonList from "~/components/SkeletonList";
import Text from "~/components/Text";
import useNow from "~/hooks/useNow";
import useRefreshControl from "~/hooks/useRefreshControl";
import useUserScope from "~/hooks/useUserScope";
import skipMissingItems from "~/lib/skipMissingItems";
import { createThemedStyles } from "~/theme";

import EmptyInbox from "./EmptyInbox";
import ThreadRow from "./ThreadRow";
import useInbox from "./useInbox";

// A thread that moves to the top must come into view.
const POSITION_OPTIONS = { disabled: true };

function Footer({ inbox, isSearching }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { refreshData } = useUserScope();

  return (
    <View style={styles.footer}>
      {inbox.hasError && inbox.rows.length > 0 ? (
        <Banner
          isRounded
          tone="danger"
          message={t("chat.inbox.loadFailed")}
          action={{ label: t("common.retry"), onPress: refreshData }}
        />
      ) : null}
      {inbox.olderState === "failed" ? (
        <FieldError message={t("chat.olderFailed")} />
      ) : null}
      {inbox.hasOlder ? (
        <Button
          variant="text"
          label={t(`chat.inbox.${isSearching ? "searchOlder" : "loadOlder"}`)}
          onPress={inbox.loadOlder}
        />
      ) : null}
      {inbox.isDispatcher ? null : (
        <Text variant="caption" align="center">
          {t("chat.inbox.taskHint")}
        </Text>
      )}
    </View>
  );
}

export default function Inbox({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow();
  const refreshControl = useRefreshControl();
  const [searchText, setSearchText] = useState("");
  const [isChoosingEmployee, setIsChoosingEmployee] = useState(false);
  const inbox = useInbox(searchText);

  const openThread = ({ employeeId, taskId }) =>
    navigation.navigate("Thread", { employeeId, taskId });

  return (
    <Screen
      header={
        inbox.isDispatcher ? (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("chat.inbox.search")}
            style={styles.search}
            testID="inbox-search"
          />
        ) : null
      }
      testID="inbox-screen"
    >
      {inbox.isLoading && !inbox.rows.some(({ lastMessage }) => lastMessage) ? (
        <SkeletonList />
      ) : (
        <FlashList
          data={inbox.rows}
          keyExtractor={({ id }) => id}
          renderItem={skipMissingItems(({ item }) => (
            <ThreadRow row={item} nowMs={nowMs} onPress={openThread} />
          ))}
          ListEmptyComponent={
            <EmptyInbox inbox={inbox} searchText={searchText} />
          }
          ListFooterComponent={
            <Footer inbox={inbox} isSearching={searchText !== ""} />
          }
          maintainVisibleContentPosition={POSITION_OPTIONS}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
      {inbox.isDispatcher ? (
        <Fab
          icon="message-plus-outline"
          label={t("chat.inbox.newMessage")}
          onPress={() => setIsChoosingEmployee(true)}
          testID="new-message"
        />
      ) : null}
      <OptionSheet
        isOpen={isChoosingEmployee}
        onClose={() => setIsChoosingEmployee(false)}
        title={t("chat.inbox.chooseEmployee")}
        emptyMessage={t("chat.inbox.noEmployees")}
        options={inbox.employees.map(({ id, name }) => ({
          value: id,
          label: name,
          avatarName: name,
          trailing: <Icon name="chevron-right" color="secondary" />,
          testID: `recipient-${id}`,
        }))}
        onSelect={(employeeId) => openThread({ employeeId })}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: sizes.fabClearance,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
}));
