import { View } from "react-native";
import { Switch } from "react-native-paper";

import ListRow from "~/components/ListRow";

const INDICATOR_STYLE = { pointerEvents: "none" };

/** The whole row is the switch; the Switch inside it only shows the state. */
export default function SwitchRow({ value, onValueChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={INDICATOR_STYLE}>
          <Switch value={value} />
        </View>
      }
      {...rowProps}
    />
  );
}
