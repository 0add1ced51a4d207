import { Button, Row, Section, TextCommand } from "./controls";

const SEEDED_TAGS = [
  { label: "Roof hatch", uid: "04A2246B5C1180" },
  { label: "Boiler room", uid: "E004010011223344" },
];

export default function TagSection({ adapters: { nfc } }) {
  return (
    <Section title="Hold an NFC tag to the phone">
      <Row>
        {SEEDED_TAGS.map(({ label, uid }) => (
          <Button key={uid} label={label} onPress={() => nfc.presentTag(uid)} />
        ))}
      </Row>
      <TextCommand
        label="Other tag"
        placeholder="Another tag's UID"
        buttonLabel="Hold"
        onSubmit={nfc.presentTag}
      />
    </Section>
  );
}
