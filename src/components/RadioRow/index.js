import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";

export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      trailing={
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          color={isSelected ? "primary" : "outline"}
        />
      }
      {...rowProps}
    />
  );
}
