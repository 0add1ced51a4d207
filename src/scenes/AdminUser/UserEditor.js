import { USER_UPDATE_SCHEMA } from "@crewline/functions/domain/accounts/accountSchemas";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Avatar from "~/components/Avatar";
import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Card from "~/components/Card";
import ContactFields from "~/components/ContactFields";
import FieldsCard from "~/components/FieldsCard";
import InvitationPill from "~/components/InvitationPill";
import ListRow from "~/components/ListRow";
import RoleChoice from "~/components/RoleChoice";
import Text from "~/components/Text";
import AdminEditor from "~/containers/AdminEditor";
import useEditorForm from "~/containers/AdminEditor/useEditorForm";
import useActions from "~/hooks/useActions";
import useIsOffline from "~/hooks/useIsOffline";
import { createThemedStyles } from "~/theme";

import useAccessActions from "./useAccessActions";

export default function UserEditor({ user }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { updateUser } = useActions("admin");
  const access = useAccessActions(user);
  const isOffline = useIsOffline();
  const isAccessDisabled = isOffline || access.isBusy;
  const form = useEditorForm({
    schema: USER_UPDATE_SCHEMA.properties.changes,
    defaultValues: { name: user.name, phone: user.phone ?? "" },
    fieldsByReason: { invalidPhone: "phone" },
    async onSave(values) {
      await updateUser(user, values);
      return t("admin.saved");
    },
  });

  const subtitle = (
    <View style={styles.subtitle}>
      <Text variant="caption" selectable>
        {user.email}
      </Text>
      <InvitationPill user={user} />
    </View>
  );

  return (
    <AdminEditor
      form={form}
      submitLabel={t("common.save")}
      isDisabled={!form.isDirty}
      testID="admin-user"
    >
      <Card>
        <ListRow
          leading={
            <Avatar
              name={user.name}
              size={56}
              tone={user.active ? "violet" : "neutral"}
            />
          }
          title={user.name}
          subtitle={subtitle}
        />
        {user.active && user.invitationState !== "accepted" ? (
          <Button
            variant="tonal"
            icon="email-fast-outline"
            label={t("admin.user.resend.action")}
            isDisabled={isOffline}
            onPress={access.resendInvitation}
            testID="resend-invitation"
          />
        ) : null}
        {user.active ? null : (
          <Button
            variant="tonal"
            icon="account-check-outline"
            label={t("admin.user.reactivate.action")}
            isDisabled={isOffline}
            onPress={access.reactivateUser}
            testID="reactivate-user"
          />
        )}
      </Card>
      <FieldsCard>
        <ContactFields control={form.control} />
      </FieldsCard>
      {isOffline ? (
        <Banner
          isRounded
          icon="cloud-off-outline"
          message={t("admin.user.offline")}
        />
      ) : null}
      <RoleChoice
        value={user.role}
        onChange={access.changeRole}
        isDisabled={isAccessDisabled}
      />
      {user.active ? (
        <Button
          variant="dangerTonal"
          icon="account-off-outline"
          label={t("admin.user.deactivate.action")}
          isDisabled={isAccessDisabled}
          onPress={access.deactivateUser}
          testID="deactivate-user"
        />
      ) : null}
    </AdminEditor>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  subtitle: { gap: spacing.xs },
}));
