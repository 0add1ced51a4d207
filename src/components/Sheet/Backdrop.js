import { BottomSheetBackdrop } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";

import { useTheme } from "~/theme";

export default function Backdrop({ style, ...backdropProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t("common.close")}
      accessibilityHint={null}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}
