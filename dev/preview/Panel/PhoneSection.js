import { useReducer, useSyncExternalStore } from "react";

import { Section, Toggle } from "./controls";

const PERMISSION_LABELS = {
  foregroundLocation: "Deny location",
  backgroundLocation: "Deny background location",
  notifications: "Deny notifications",
};

export default function PhoneSection({
  adapters: { appState, connectivity, permissions },
}) {
  const isConnected = useSyncExternalStore(
    connectivity.subscribe,
    connectivity.isConnected,
  );
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);

  function setDenied(name, isDenied) {
    // A user changes a permission in the system settings and then returns to the app.
    appState.setActive(false);
    permissions.setStatus(name, isDenied ? "denied" : "granted", {
      canAskAgain: !isDenied,
    });
    appState.setActive(true);
    forceRender();
  }

  return (
    <Section title="Phone">
      <Toggle
        label="Airplane mode"
        value={!isConnected}
        onChange={(isOn) => connectivity.setConnected(!isOn)}
      />
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <Toggle
          key={name}
          label={label}
          value={permissions.getPermission(name).status === "denied"}
          onChange={(isDenied) => setDenied(name, isDenied)}
        />
      ))}
    </Section>
  );
}
