import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Avatar from "~/components/Avatar";
import IconButton from "~/components/IconButton";
import LastSeen from "~/components/LastSeen";
import MemberStatus from "~/containers/MemberStatus";
import useMember from "~/hooks/useMember";
import useMemberContact from "~/hooks/useMemberContact";
import useNow from "~/hooks/useNow";
import { createThemedStyles, useIsLargeText } from "~/theme";

export default function Profile({ userId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const nowMs = useNow();
  const member = useMember(userId);
  const { callMember, messageMember } = useMemberContact(member);
  if (!member) return null;

  const { name } = member;
  return (
    <View style={styles.profile} testID="employee-profile">
      {isLargeText ? null : <Avatar name={name} size={48} />}
      <View style={styles.texts}>
        <MemberStatus member={member} />
        <LastSeen member={member} nowMs={nowMs} />
      </View>
      <IconButton
        variant="tonal"
        icon="phone"
        accessibilityLabel={t("board.member.callName", { name })}
        onPress={callMember}
        testID="call-member"
      />
      <IconButton
        variant="tonal"
        icon="message-text-outline"
        accessibilityLabel={t("board.member.messageName", { name })}
        onPress={() => messageMember()}
        testID="message-member"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  profile: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2, marginLeft: spacing.xs },
}));
