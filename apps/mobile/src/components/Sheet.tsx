import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

const FILL = { flex: 1 };

export interface SheetProps extends SheetPanelProps {
  visible: boolean;
}

/** A bottom sheet. It leaves at once, as iOS loses taps and navigation behind a closing modal. */
export function Sheet({ visible, ...panel }: SheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <SheetPanel {...panel} />
      </KeyboardAvoidingView>
    </Modal>
  );
}
