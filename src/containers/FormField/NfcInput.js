import { useTranslation } from "react-i18next";

import Button from "~/components/Button";

import ScannedTag from "./ScannedTag";

export default function NfcInput({ value, onScan }) {
  const { t } = useTranslation();

  return (
    <>
      {value ? <ScannedTag scan={value} /> : null}
      <Button
        variant="tonal"
        icon="nfc"
        label={t(value ? "forms.nfc.scanAgain" : "forms.nfc.scan")}
        isDisabled={!onScan}
        onPress={onScan}
      />
    </>
  );
}
