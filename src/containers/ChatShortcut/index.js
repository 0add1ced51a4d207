import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";
import useUserStore from "~/hooks/useUserStore";

export default function ChatShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUserStore("chat", (state) => state.unreadCount);

  return (
    <IconButton
      variant="header"
      icon="message-text-outline"
      accessibilityLabel={t("chat.title")}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Inbox")}
      testID="chat-shortcut"
    />
  );
}
