import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Overlay from "~/components/Overlay";
import Text from "~/components/Text";
import { createThemedStyles, useTheme } from "~/theme";

import Backdrop from "./Backdrop";

const TALL_SNAP_POINTS = ["100%"];

/** As high as its content. `isTall` fixes it at full height, for content that changes as the user types. */
export default function Sheet({
  isOpen,
  onClose,
  title,
  isTall = false,
  testID,
  children,
}) {
  const styles = useStyles();
  const { sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <Overlay onClose={onClose}>
      <BottomSheet
        // An accessible container hides its children from VoiceOver.
        accessible={false}
        enablePanDownToClose
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        topInset={insets.top + sizes.touchTarget}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.indicator}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
            testID={testID}
          >
            {title ? (
              <Text
                variant="heading"
                weight="bold"
                role="heading"
                numberOfLines={3}
              >
                {title}
              </Text>
            ) : null}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { height: sizes.touchTarget, justifyContent: "center" },
  indicator: { width: 40, backgroundColor: colors.outline, opacity: 0.6 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
