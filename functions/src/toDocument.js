export default function toDocument(snapshot) {
  return { ...snapshot.data(), id: snapshot.id };
}
