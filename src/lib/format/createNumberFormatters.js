import parseDecimal from "./parseDecimal";

const BYTE_UNITS = ["bytes", "kilobytes", "megabytes", "gigabytes"];
const BYTES_PER_KILOBYTE = 1024;
const METRES_PER_KILOMETRE = 1000;

export default function createNumberFormatters({ languageTag }, t) {
  const formatsByDigitCount = new Map();
  const distanceFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const inputFormat = new Intl.NumberFormat(languageTag, {
    useGrouping: false,
    maximumSignificantDigits: 15,
  });
  const decimalSeparator = inputFormat.format(1.5).includes(",") ? "," : ".";

  function formatNumber(value, maximumFractionDigits = 2) {
    if (!formatsByDigitCount.has(maximumFractionDigits)) {
      formatsByDigitCount.set(
        maximumFractionDigits,
        new Intl.NumberFormat(languageTag, { maximumFractionDigits }),
      );
    }
    return formatsByDigitCount.get(maximumFractionDigits).format(value);
  }

  function formatDistanceKm(distanceM) {
    return t("common.format.kilometres", {
      value: distanceFormat.format(distanceM / METRES_PER_KILOMETRE),
    });
  }

  function formatBytes(sizeBytes) {
    const unitIndex = Math.max(
      0,
      BYTE_UNITS.findLastIndex(
        (_, index) => sizeBytes >= BYTES_PER_KILOBYTE ** index,
      ),
    );
    const size = sizeBytes / BYTES_PER_KILOBYTE ** unitIndex;
    return t(`common.format.${BYTE_UNITS[unitIndex]}`, {
      value: formatNumber(size, size < 10 ? 1 : 0),
    });
  }

  return {
    formatNumber,
    formatDistanceKm,
    formatBytes,
    formatDecimalInput: (value) => inputFormat.format(value),
    parseDecimal: (text) => parseDecimal(text, decimalSeparator),
  };
}
