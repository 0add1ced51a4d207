export { default as createFormatters } from "./createFormatters";
export {
  default as FormattersProvider,
  useFormatters,
} from "./FormattersProvider";
export { default as matchesSearch, normalizeText } from "./matchesSearch";
