import { useController, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import Banner from "~/components/Banner";
import ChoiceButtons from "~/components/ChoiceButtons";
import Field from "~/components/Field";
import FormTextField from "~/components/FormTextField";
import useAdapters from "~/hooks/useAdapters";
import resolveAddressMatch from "~/lib/dispatch/resolveAddressMatch";
import { isPinUnconfirmed } from "~/lib/dispatch/taskForm";

import AddressMatches from "./AddressMatches";
import PinField from "./PinField";

const SUBTYPE_ICONS = { address: "map-marker", general: "clipboard-outline" };

function AddressFields({ form, onMatchesLayout }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { control } = form;
  const address = useWatch({ control, name: "address" });
  const pin = useWatch({ control, name: "pin" });
  const { errors, isSubmitted } = useFormState({ control, name: "pin" });

  function setPin(newPin) {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    haptics.playFeedback("selection");
    Keyboard.dismiss();
    form.setValue("address", newPin.address, options);
    form.setValue("pin", newPin, options);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t("editor.address.label")}
        placeholder={t("editor.address.placeholder")}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        testID="task-address"
      />
      <AddressMatches
        onListLayout={onMatchesLayout}
        text={address === pin?.address ? "" : address}
        onSelect={({ lat, lng, label }) =>
          setPin({ lat, lng, ...resolveAddressMatch(address, label) })
        }
      />
      {address.trim() || pin ? (
        <PinField
          address={address}
          pin={pin}
          isUnconfirmed={isPinUnconfirmed({ subtype: "address", address, pin })}
          error={errors.pin?.message}
          onChange={(position) => setPin({ ...position, address })}
        />
      ) : null}
    </>
  );
}

export default function LocationSection({
  form,
  initialValues,
  onMatchesLayout,
}) {
  const { t } = useTranslation();
  const { value: subtype, onChange } = useController({
    control: form.control,
    name: "subtype",
  }).field;
  const hasAddressWithoutPin =
    initialValues.subtype === "general" &&
    Boolean(initialValues.address) &&
    !initialValues.pin;

  return (
    <>
      <Field label={t("editor.subtype.label")}>
        <ChoiceButtons
          variant="chips"
          accessibilityLabel={t("editor.subtype.label")}
          options={Object.entries(SUBTYPE_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`editor.subtype.${value}`),
            testID: `task-subtype-${value}`,
          }))}
          value={subtype}
          onChange={onChange}
        />
      </Field>
      {subtype === "address" ? (
        <AddressFields form={form} onMatchesLayout={onMatchesLayout} />
      ) : null}
      {subtype === "general" && hasAddressWithoutPin ? (
        <Banner
          isRounded
          tone="warning"
          icon="map-marker-question-outline"
          message={t("editor.address.withoutPin", {
            address: initialValues.address,
          })}
          action={{
            label: t("editor.address.find"),
            onPress: () => onChange("address"),
            testID: "find-address",
          }}
        />
      ) : null}
    </>
  );
}
