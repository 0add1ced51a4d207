import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Card from "~/components/Card";
import StatRow from "~/components/StatRow";
import Text from "~/components/Text";
import useActions from "~/hooks/useActions";
import useRunAction from "~/hooks/useRunAction";
import useUserStore from "~/hooks/useUserStore";
import { useFormatters } from "~/lib/format";

const USAGE_NAMES = ["cache", "offlineData", "unsent"];

export default function StorageSection() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const runAction = useRunAction();
  const { clearCache, measureUsage } = useActions("cache");
  const usage = useUserStore("cache", (state) => state.usage);
  const [freedBytes, setFreedBytes] = useState(null);

  useEffect(() => {
    runAction(measureUsage);
  }, [measureUsage, runAction]);

  return (
    <Card title={t("settings.storage.title")}>
      <StatRow
        stats={USAGE_NAMES.map((name) => ({
          label: t(`settings.storage.${name}`),
          value: usage ? formatBytes(usage[`${name}Bytes`]) : "–",
        }))}
      />
      <Text variant="caption">{t("settings.storage.help")}</Text>
      {freedBytes === null ? null : (
        <Banner
          isRounded
          tone="success"
          icon="check-circle"
          message={
            freedBytes > 0
              ? t("settings.storage.freed", { size: formatBytes(freedBytes) })
              : t("settings.storage.nothingFreed")
          }
          testID="freed-bytes"
        />
      )}
      <Button
        variant="tonal"
        icon="broom"
        label={t("settings.storage.clear")}
        onPress={() => runAction(async () => setFreedBytes(await clearCache()))}
        testID="clear-cache"
      />
    </Card>
  );
}
