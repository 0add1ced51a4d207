import Badge from "~/components/Badge";
import useUserStore from "~/hooks/useUserStore";

export default function MenuBadge() {
  const unreadCount = useUserStore("chat", (state) => state.unreadCount);
  return <Badge count={unreadCount} testID="chat-menu-badge" />;
}
