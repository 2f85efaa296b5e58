import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { TextScaleLimit } from '@/design-system';
import { afterModalCloses } from '@/services/device/afterModalCloses';

export interface ScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** On iOS the app, and each modal, presents one modal at a time, and never shows a second. */
function createQueue() {
  const waiting: (() => void)[] = [];
  return function join(show: () => void) {
    waiting.push(show);
    waiting[0]?.();
    return () =>
      afterModalCloses(() => {
        waiting.splice(waiting.indexOf(show), 1);
        waiting[0]?.();
      });
  };
}

const QueueContext = createContext(createQueue());

function useHasTurn(): boolean {
  const join = use(QueueContext);
  const mustQueue = Platform.OS === 'ios';
  const [hasTurn, setHasTurn] = useState(!mustQueue);
  useLayoutEffect(() => (mustQueue ? join(() => setHasTurn(true)) : undefined), [mustQueue, join]);
  return hasTurn;
}

/** A clear layer over the whole screen, which holds the focus and answers Escape and Back. */
export function ScreenModal({ title, onClose, children }: ScreenModalProps) {
  const [innerQueue] = useState(createQueue);
  useLayoutEffect(() => {
    // Android says nothing of a keyboard that is up already, so no room would be made for it.
    if (Platform.OS === 'android') Keyboard.dismiss();
  }, []);
  return (
    <Modal
      visible={useHasTurn()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <QueueContext value={innerQueue}>
        <TextScaleLimit value={undefined}>{children}</TextScaleLimit>
      </QueueContext>
    </Modal>
  );
}
