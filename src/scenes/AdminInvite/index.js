import { INVITATION_SCHEMA } from "@crewline/functions/domain/accounts/accountSchemas";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import ContactFields from "~/components/ContactFields";
import FieldsCard from "~/components/FieldsCard";
import FormTextField from "~/components/FormTextField";
import { EMAIL_INPUT_PROPS } from "~/components/FormTextField/inputProps";
import RoleChoice from "~/components/RoleChoice";
import AdminEditor from "~/containers/AdminEditor";
import useEditorForm from "~/containers/AdminEditor/useEditorForm";
import useActions from "~/hooks/useActions";
import useCompany from "~/hooks/useCompany";
import useDocuments from "~/hooks/useDocuments";
import useIsOffline from "~/hooks/useIsOffline";
import { getCompanyUsersQuery } from "~/network/queries/users";

const FIELDS_BY_REASON = {
  duplicateUser: "email",
  duplicateInactiveUser: "email",
  emailUnavailable: "email",
  invalidPhone: "phone",
};

export default function AdminInvite() {
  const { t } = useTranslation();
  const { id: companyId, seatLimit } = useCompany();
  const { documents: users } = useDocuments(getCompanyUsersQuery(companyId));
  const { inviteUser } = useActions("admin");
  const isOffline = useIsOffline();
  const form = useEditorForm({
    schema: INVITATION_SCHEMA,
    defaultValues: { email: "", name: "", phone: "", role: "employee" },
    fieldsByReason: FIELDS_BY_REASON,
    async onSave(invitation) {
      const { invitationState } = await inviteUser(invitation);
      return t(`admin.invite.result.${invitationState}`, {
        name: invitation.name.trim(),
      });
    },
  });
  const { field: roleField } = useController({
    control: form.control,
    name: "role",
  });
  const isFull = users.filter(({ active }) => active).length >= seatLimit;

  return (
    <AdminEditor
      form={form}
      submitLabel={t("admin.invite.submit")}
      isDisabled={isOffline}
      disabledReason={isOffline ? t("admin.invite.offline") : null}
      testID="admin-invite"
    >
      {isFull && !form.formState.isSubmitted && !form.isSubmitting ? (
        <Banner
          isRounded
          tone="warning"
          message={t("errors.seatLimitReached", { count: seatLimit })}
        />
      ) : null}
      <FieldsCard>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t("admin.invite.email")}
          helperText={t("admin.invite.emailHint")}
          invalidMessage={t("admin.invite.invalidEmail")}
          autoFocus={!isFull}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("name")}
          testID="user-email"
        />
        <ContactFields control={form.control} />
      </FieldsCard>
      <RoleChoice value={roleField.value} onChange={roleField.onChange} />
    </AdminEditor>
  );
}
