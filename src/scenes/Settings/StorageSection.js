export default function StorageSection() {
  return null;
}
