import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { ModalQueueProvider, createModalQueue, useIsFirstInModalQueue } from './modalQueue';
import { ToastHost } from './ToastHost';

const IsNestedContext = createContext(false);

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
    <ModalWindow onRequestClose={onRequestClose}>
      {/* An Android modal is outside the app's gesture root. A flattened iOS view gets no escape gesture. */}
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onRequestClose}>
        <ModalQueueProvider value={nestedQueue}>
          {children}
          <ToastHost edge="top" />
        </ModalQueueProvider>
      </GestureHandlerRootView>
    </ModalWindow>
  );
}

function ModalWindow({ children, onRequestClose }: ModalLayerProps): ReactElement {
  const isNested = useContext(IsNestedContext);
  // An iOS Modal that closes while it presents another one stays, invisible, and blocks all touches.
  if (isNested && Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </Modal>
  );
}
