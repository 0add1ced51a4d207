export default function createGeocodingFunctions() {
  return {};
}
