import ListRow from "~/components/ListRow";
import Text from "~/components/Text";

export default function PinRow({ pin, onPress }) {
  return (
    <ListRow
      icon={pin.icon}
      tone={pin.tone}
      title={pin.title}
      subtitle={
        pin.subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {pin.subtitle}
          </Text>
        ) : null
      }
      hasChevron={false}
      onPress={() => onPress(pin)}
    />
  );
}
