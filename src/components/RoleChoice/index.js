import { ROLES } from "@crewline/functions/domain/roles";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import RadioRow from "~/components/RadioRow";

export default function RoleChoice({ value, onChange, isDisabled }) {
  const { t } = useTranslation();

  return (
    <Card role="radiogroup" title={t("admin.users.role")}>
      {ROLES.map((role) => (
        <RadioRow
          key={role}
          title={t(`shell.role.${role}`)}
          subtitle={t(`admin.users.roleDescription.${role}`)}
          isSelected={role === value}
          isDisabled={isDisabled}
          onPress={() => onChange(role)}
          testID={`role-${role}`}
        />
      ))}
    </Card>
  );
}
