import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { ModalLayer } from '../../../shared/ui/ModalLayer';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import {
  useIsMountedForTransition,
  useTransitionProgress,
} from '../../../shared/ui/useModalTransition';
import type { DocumentController } from '../board/documentController';
import type { ViewerProps } from '../viewer/types';
import { ViewerContent } from './ViewerContent';

/** The full-screen viewer. It opens when `documents.openDocument` is called. */
export function DocumentViewer({
  documents,
}: {
  documents: DocumentController;
}): ReactElement | null {
  const item = useStore(documents.state, state => state.viewerItem);
  const isOpen = useStore(documents.state, state => state.isViewerOpen);
  const isMounted = useIsMountedForTransition(isOpen);
  if (!isMounted || item === null) {
    return null;
  }
  return (
    <ModalLayer onRequestClose={() => documents.closeViewer()}>
      <ViewerPanel key={item.id} documents={documents} item={item} isOpen={isOpen} />
    </ModalLayer>
  );
}

function ViewerPanel({ documents, item, isOpen }: ViewerProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const progress = useTransitionProgress(isOpen);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));
  return (
    <Animated.View style={[styles.panel, slideStyle]}>
      <Screen background="panelBackground">
        <ScreenHeader
          isTitleTruncated
          title={item.content.fileName}
          leadingAction={{ label: t('close'), onPress: () => documents.closeViewer() }}
        />
        <ViewerContent documents={documents} item={item} />
      </Screen>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
