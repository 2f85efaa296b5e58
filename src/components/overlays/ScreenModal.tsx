import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { MayTakeFocus, TextScaleLimit } from '@/design-system';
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

const CoversContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the modals over this one, and has this one counted by the modal that it is over. */
function useCovers() {
  const countBelow = use(CoversContext);
  useEffect(() => {
    countBelow?.((covers) => covers + 1);
    return () => countBelow?.((covers) => covers - 1);
  }, [countBelow]);
  return useState(0);
}

/** A clear layer over the whole screen, which holds the focus and answers Escape and Back. */
export function ScreenModal({ title, onClose, children }: ScreenModalProps) {
  const [innerQueue] = useState(createQueue);
  const [mayTakeFocus, setMayTakeFocus] = useState(Platform.OS !== 'web');
  const [covers, countCovers] = useCovers();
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
      // A phone reads out only its top modal, which is inside this one.
      aria-hidden={Platform.OS === 'web' && covers > 0}
      onShow={() => setMayTakeFocus(true)}
      onRequestClose={onClose}
    >
      <QueueContext value={innerQueue}>
        <CoversContext value={countCovers}>
          <TextScaleLimit value={undefined}>
            <MayTakeFocus value={mayTakeFocus}>{children}</MayTakeFocus>
          </TextScaleLimit>
        </CoversContext>
      </QueueContext>
    </Modal>
  );
}
