import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Text from "~/components/Text";
import useNow from "~/hooks/useNow";
import useServices from "~/hooks/useServices";
import { useFormatters } from "~/lib/format";
import { MINUTE_MS, SECOND_MS } from "~/lib/time";
import { createThemedStyles } from "~/theme";

/** Counts down to the next allowed request, then offers it. */
export default function ResendButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatElapsed } = useFormatters();
  const resendAt = useStore(useServices().signIn, (state) => state.resendAt);
  const remainingMs = resendAt - useNow(SECOND_MS);

  if (remainingMs > MINUTE_MS) {
    const message = t("signIn.code.limited", {
      duration: formatDuration(remainingMs),
    });
    return <Banner isRounded tone="warning" message={message} />;
  }
  if (remainingMs > 0) {
    return (
      <Text variant="secondary" align="center" style={styles.countdown}>
        {t("signIn.code.resendIn", { time: formatElapsed(remainingMs) })}
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      label={t("signIn.code.resend")}
      onPress={onPress}
      testID="resend-code"
    />
  );
}

const useStyles = createThemedStyles(() => ({
  countdown: { paddingVertical: 14 },
}));
