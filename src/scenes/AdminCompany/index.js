import { getCallingCode } from "@crewline/functions/domain/accounts/normalizePhone";
import { COMPANY_UPDATE_SCHEMA } from "@crewline/functions/domain/company/companySchemas";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import FieldsCard from "~/components/FieldsCard";
import FormTextField from "~/components/FormTextField";
import {
  NAME_INPUT_PROPS,
  PHONE_INPUT_PROPS,
} from "~/components/FormTextField/inputProps";
import ListRow from "~/components/ListRow";
import Text from "~/components/Text";
import AdminEditor from "~/containers/AdminEditor";
import useEditorForm from "~/containers/AdminEditor/useEditorForm";
import useActions from "~/hooks/useActions";
import useCompany from "~/hooks/useCompany";

export default function AdminCompany() {
  const { t } = useTranslation();
  const company = useCompany();
  const { updateCompany } = useActions("admin");
  const form = useEditorForm({
    schema: COMPANY_UPDATE_SCHEMA.properties.changes,
    defaultValues: {
      name: company.name,
      dispatchPhone: company.dispatchPhone ?? "",
    },
    fieldsByReason: { invalidPhone: "dispatchPhone" },
    async onSave(values) {
      await updateCompany(values);
      return t("admin.saved");
    },
  });

  return (
    <AdminEditor
      form={form}
      submitLabel={t("common.save")}
      isDisabled={!form.isDirty}
      testID="admin-company"
    >
      <FieldsCard>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={form.control}
          name="name"
          label={t("admin.company.name")}
          invalidMessage={t("admin.company.missingName")}
          testID="company-name"
        />
        <FormTextField
          {...PHONE_INPUT_PROPS}
          control={form.control}
          name="dispatchPhone"
          label={t("admin.company.dispatchPhone")}
          helperText={t("admin.company.dispatchPhoneHint")}
          testID="company-dispatch-phone"
        />
      </FieldsCard>
      <Card title={t("admin.company.plan")}>
        <ListRow
          icon="seat-outline"
          tone="neutral"
          title={t("admin.company.seats")}
          subtitle={String(company.seatLimit)}
        />
        <ListRow
          icon="earth"
          tone="neutral"
          title={t("admin.company.country")}
          subtitle={getCallingCode(company.countryCode)}
        />
        <ListRow
          icon="clock-outline"
          tone="neutral"
          title={t("admin.company.timeZone")}
          subtitle={company.timeZone.replaceAll("_", " ")}
        />
        <Text variant="caption">{t("admin.company.planHint")}</Text>
      </Card>
    </AdminEditor>
  );
}
