import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
} from "react";
import { Portal } from "react-native-paper";

import ConfirmDialog from "~/components/ConfirmDialog";
import {
  BaseLayer,
  OverlayStackProvider,
} from "~/components/Overlay/OverlayStack";

import { FooterHeightsProvider } from "./FooterHeights";
import IsConfirmingContext from "./IsConfirmingContext";
import Toast from "./Toast";

const ToastContext = createContext(null);
const ConfirmContext = createContext(null);

/** Shows toasts and confirmations above the Portal.Host in which its descendants' sheets and dialogs render. */
export default function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const resolveConfirmationRef = useRef(null);

  const showToast = useCallback((text, { action } = {}) => {
    // A new id remounts Toast, which restarts its timer.
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, text, action }));
  }, []);

  const confirm = useCallback((options) => {
    // A confirmation that is replaced counts as declined.
    resolveConfirmationRef.current?.(false);
    setConfirmation(options);
    return new Promise((resolve) => {
      resolveConfirmationRef.current = resolve;
    });
  }, []);

  function settleConfirmation(isConfirmed) {
    setConfirmation(null);
    resolveConfirmationRef.current(isConfirmed);
  }

  return (
    <ToastContext value={showToast}>
      <ConfirmContext value={confirm}>
        <OverlayStackProvider>
          <FooterHeightsProvider>
            <IsConfirmingContext value={confirmation !== null}>
              <Portal.Host>
                <BaseLayer>{children}</BaseLayer>
              </Portal.Host>
            </IsConfirmingContext>
            {toast ? (
              <Toast
                key={toast.id}
                text={toast.text}
                action={toast.action}
                onDismiss={() => setToast(null)}
              />
            ) : null}
            {confirmation ? (
              <ConfirmDialog
                isOpen
                {...confirmation}
                onConfirm={() => settleConfirmation(true)}
                onClose={() => settleConfirmation(false)}
              />
            ) : null}
          </FooterHeightsProvider>
        </OverlayStackProvider>
      </ConfirmContext>
    </ToastContext>
  );
}

/** Returns `showToast(text, { action: { label, onPress } })`. */
export function useToast() {
  return useContext(ToastContext);
}

/** Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves to a boolean. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
