import { formatTagUid } from "@crewline/functions/domain/company/parseTagUid";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import AdminList from "~/containers/AdminList";
import useCompany from "~/hooks/useCompany";
import useDocuments from "~/hooks/useDocuments";
import { getNfcTagsQuery } from "~/network/queries/catalog";
import { createThemedStyles } from "~/theme";

export default function AdminTags({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const result = useDocuments(getNfcTagsQuery(useCompany().id));

  function getRowProps({ id, label, uid, lat, archived }) {
    return {
      icon: "nfc",
      tone: archived ? "neutral" : "primary",
      title: label,
      subtitle: (
        <View style={styles.subtitle}>
          <Text
            variant="caption"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.uid}
          >
            {formatTagUid(uid)}
          </Text>
          {lat === null ? null : (
            <Icon
              name="map-marker"
              size={14}
              color="secondary"
              accessibilityLabel={t("admin.tags.hasPosition")}
            />
          )}
        </View>
      ),
      onPress: () => navigation.navigate("AdminTag", { tagId: id }),
    };
  }

  return (
    <AdminList
      subject="tags"
      icon="nfc"
      result={result}
      isActive={({ archived }) => !archived}
      getSearchText={({ label, uid }) => `${label} ${uid} ${formatTagUid(uid)}`}
      getRowProps={getRowProps}
      onAdd={() => navigation.navigate("AdminTag")}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  subtitle: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.xs,
  },
  uid: { flexShrink: 1 },
}));
