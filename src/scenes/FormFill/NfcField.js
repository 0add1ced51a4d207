import FormField from "~/containers/FormField";

export default function NfcField({ task, ...fieldProps }) {
  return <FormField {...fieldProps} />;
}
