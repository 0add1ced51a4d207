import { View } from "react-native";

import ListRow from "~/components/ListRow";
import Sheet from "~/components/Sheet";
import { createThemedStyles } from "~/theme";

/** Falsy entries of `actions` are skipped, so an action can be conditional. */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  const styles = useStyles();

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View style={styles.list}>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? "danger" : "primary"}
            titleColor={action.isDestructive ? "danger" : "text"}
            hasChevron={false}
            isDisabled={action.isDisabled}
            onPress={() => runAction(action)}
            testID={action.testID}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { gap: spacing.xs },
}));
