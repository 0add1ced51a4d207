import { Caption, Section } from "./controls";
import useInbox from "./useInbox";

export default function InboxSection({ title, path, renderEntry }) {
  const entries = useInbox(path);
  return (
    <Section title={title}>
      {entries === null && <Caption>The dev backend is not reachable.</Caption>}
      {entries?.length === 0 && <Caption>None yet.</Caption>}
      {entries?.map(renderEntry)}
    </Section>
  );
}
