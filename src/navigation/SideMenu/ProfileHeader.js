import { canDispatch } from "@crewline/functions/domain/roles";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Avatar from "~/components/Avatar";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import WorkStatusChip from "~/containers/WorkStatusChip";
import useCompany from "~/hooks/useCompany";
import useCurrentUser from "~/hooks/useCurrentUser";
import { createThemedStyles } from "~/theme";

export default function ProfileHeader({ onPressStatus }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const company = useCompany();

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top + styles.header.padding },
      ]}
    >
      <View style={styles.identity}>
        <Avatar name={user.name} tone="primary" size={44} />
        <View style={styles.names}>
          <Text
            variant="heading"
            weight="semiBold"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {user.name}
          </Text>
          <Text
            variant="caption"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {company.name}
          </Text>
        </View>
      </View>
      <View style={styles.chip}>
        {canDispatch(user) ? (
          <Pill
            tone="primary"
            icon={user.role === "admin" ? "shield-account" : "headset"}
            label={t(`shell.role.${user.role}`)}
          />
        ) : (
          <WorkStatusChip
            hasTime
            chevronColor="onHeader"
            onPress={onPressStatus}
            testID="menu-status-chip"
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.header,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  names: { flex: 1 },
  chip: { alignItems: "flex-start" },
}));
