import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import SkeletonList from "~/components/SkeletonList";
import useCurrentUser from "~/hooks/useCurrentUser";
import useDocuments from "~/hooks/useDocuments";
import useIsOffline from "~/hooks/useIsOffline";
import { getCompanyUsersQuery } from "~/network/queries/users";

/** A company without field staff. An admin is led to set it up. */
export default function EmptyTeam() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companyId, role } = useCurrentUser();
  const { isConfirmed, hasError } = useDocuments(
    getCompanyUsersQuery(companyId),
  );
  const isOffline = useIsOffline();
  if (!isConfirmed && !hasError && !isOffline) return <SkeletonList />;

  const setUpAction = {
    label: t("board.empty.setUp"),
    variant: "primary",
    icon: "account-plus-outline",
    onPress: () => navigation.navigate("Admin"),
    testID: "set-up-company",
  };

  return (
    <EmptyState
      icon="account-group-outline"
      title={t("board.empty.title")}
      message={t(`board.empty.${role}Message`)}
      action={role === "admin" ? setUpAction : undefined}
      testID="empty-team"
    />
  );
}
