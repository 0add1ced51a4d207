import { useTranslation } from "react-i18next";

import Pill from "~/components/Pill";

const APPEARANCE_BY_STATE = {
  sent: { tone: "primary", icon: "email-outline" },
  failed: { tone: "danger", icon: "email-alert-outline" },
  deactivated: { tone: "neutral", icon: "account-off-outline" },
};

/** Marks a user who is deactivated or has not signed in yet. */
export default function InvitationPill({ user }) {
  const { t } = useTranslation();
  const state = user.active ? user.invitationState : "deactivated";
  const appearance = APPEARANCE_BY_STATE[state];
  return appearance ? (
    <Pill {...appearance} label={t(`admin.users.state.${state}`)} />
  ) : null;
}
