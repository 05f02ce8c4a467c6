import type { ReactNode } from "react";
import { Modal } from "react-native";

import type { OverlayProps } from "./overlay";

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}

/** In a browser, Modal traps the focus, gives it back, and answers to Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
