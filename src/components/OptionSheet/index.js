import Sheet from "~/components/Sheet";

import OptionList from "./OptionList";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

export default function OptionSheet({
  options,
  value,
  onSelect,
  onClose,
  isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH,
  emptyMessage,
  ...sheetProps
}) {
  function handleSelect(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet isTall={isSearchable} onClose={onClose} {...sheetProps}>
      <OptionList
        options={options}
        value={value}
        onSelect={handleSelect}
        isSearchable={isSearchable}
        emptyMessage={emptyMessage}
      />
    </Sheet>
  );
}
