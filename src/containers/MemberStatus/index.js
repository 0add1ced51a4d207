import { useTranslation } from "react-i18next";

import Pill from "~/components/Pill";
import WorkStatusPill from "~/components/WorkStatusPill";
import useCompany from "~/hooks/useCompany";

/** A member's work status, or why there is none. */
export default function MemberStatus({ member }) {
  const { t } = useTranslation();
  const { statusKinds } = useCompany();
  const { active, currentStatus, invitationState } = member;

  if (!active) {
    return <Pill icon="account-off" label={t("board.member.deactivated")} />;
  }
  if (currentStatus) {
    return (
      <WorkStatusPill kind={statusKinds[currentStatus]} label={currentStatus} />
    );
  }
  return invitationState === "accepted" ? null : (
    <Pill icon="email-outline" label={t("board.member.invited")} />
  );
}
