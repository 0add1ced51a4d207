import { useTranslation } from "react-i18next";
import { View } from "react-native";

import InvitationPill from "~/components/InvitationPill";
import Text from "~/components/Text";
import AdminList from "~/containers/AdminList";
import useCurrentUser from "~/hooks/useCurrentUser";
import useDocuments from "~/hooks/useDocuments";
import { getCompanyUsersQuery } from "~/network/queries/users";
import { createThemedStyles } from "~/theme";

export default function AdminUsers({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentUser = useCurrentUser();
  const result = useDocuments(getCompanyUsersQuery(currentUser.companyId));
  const getRoleName = ({ role }) => t(`shell.role.${role}`);

  function getRowProps(user) {
    return {
      avatarName: user.name,
      tone: user.active ? "violet" : "neutral",
      title:
        user.id === currentUser.id
          ? t("admin.users.you", { name: user.name })
          : user.name,
      subtitle: (
        <>
          <Text variant="caption" numberOfLines={1}>
            {user.email}
          </Text>
          <View style={styles.role}>
            <Text variant="caption" color="text">
              {getRoleName(user)}
            </Text>
            <InvitationPill user={user} />
          </View>
        </>
      ),
      onPress: () => navigation.navigate("AdminUser", { userId: user.id }),
    };
  }

  return (
    <AdminList
      subject="users"
      icon="account-group-outline"
      result={result}
      isActive={({ active }) => active}
      isListedFirst={({ invitationState }) => invitationState === "failed"}
      getSearchText={(user) =>
        `${user.name} ${user.email} ${getRoleName(user)}`
      }
      getRowProps={getRowProps}
      onAdd={() => navigation.navigate("AdminInvite")}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  role: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginTop: 2,
  },
}));
