import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ModalQueueProvider, createModalQueue, useIsFirstInModalQueue } from './modalQueue';
import { ToastHost } from './ToastHost';

interface ModalLayerProps {
  children: ReactNode;
  /** Called for Android's Back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

/**
 * A transparent full-window modal, shown while it is mounted. A sibling modal waits until
 * this one is unmounted; one that must appear above it is rendered among its children.
 */
export function ModalLayer({ children, onRequestClose }: ModalLayerProps): ReactElement | null {
  const isFirstInQueue = useIsFirstInModalQueue();
  const [nestedQueue] = useState(createModalQueue);
  if (!isFirstInQueue) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onRequestClose}>
        <ModalQueueProvider value={nestedQueue}>
          {children}
          <ToastHost edge="top" />
        </ModalQueueProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
