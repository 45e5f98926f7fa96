import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';

import { OverlayLayer } from './OverlayLayer';
import {
  closeTopLayer,
  putLayer,
  removeLayer,
  setPresenter,
  useOverlayStack,
} from './overlayStack';

interface OverlayProps {
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Under every sheet and dialog. iOS refuses to present a modal while another is up or still
 * leaving, so there is only ever one: an overlay that opens over another is drawn in that one's
 * modal, and an overlay that follows another waits until it has gone.
 */
export function Overlay({ visible, onClose, children }: OverlayProps) {
  const id = useId();
  const hasTurn = useOverlayStack(
    ({ layers, presenterId }) => (presenterId ?? layers[0]?.id) === id,
  );

  useLayoutEffect(() => {
    if (visible) putLayer({ id, content: children, onClose });
  }, [id, visible, children, onClose]);

  useLayoutEffect(() => {
    if (!visible) return;
    // A keyboard that is already up would cover a sheet, which only hears of one that opens.
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id, visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The native fade is for closing only. One that is unmounted while open has no turn to
      // hold, so it must leave at once.
      animationType={visible ? 'none' : 'fade'}
      visible={visible && hasTurn}
      onRequestClose={closeTopLayer}
    >
      <Layers presenterId={id} open={visible}>
        {children}
      </Layers>
    </Modal>
  );
}

interface LayersProps {
  presenterId: string;
  open: boolean;
  children: ReactNode;
}

function Layers({ presenterId, open, children }: LayersProps) {
  const layers = useOverlayStack((stack) => stack.layers);
  const above = open ? layers.filter(({ id }) => id !== presenterId) : [];

  // A Modal keeps its children mounted until it has left the screen, which marks the turn's end.
  useLayoutEffect(() => {
    setPresenter(presenterId);
    return () => setPresenter(null);
  }, [presenterId]);

  return [{ id: presenterId, content: children }, ...above].map(({ id, content }, index) => (
    <OverlayLayer key={id} active={open && index === above.length}>
      {content}
    </OverlayLayer>
  ));
}
