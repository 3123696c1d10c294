import { DOCUMENT_CARD, getDocumentScale } from '@inkhall/core/drawing/drawDocument';
import type { DocumentItem } from '@inkhall/core/protocol/boardItems';
import { formatByteSize } from '@inkhall/core/text/formatByteSize';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/tokens';
import { Icon } from '../../../shared/ui/Icon';
import { IconButton } from '../../../shared/ui/IconButton';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { UploadStatus } from '../uploads/UploadQueue';

/** Refusals that a retry would meet again. */
const REFUSAL_BY_STATUS: Record<number, 'tooLarge' | 'unsupportedType'> = {
  413: 'tooLarge',
  415: 'unsupportedType',
};

interface UploadCardProps {
  item: DocumentItem;
  status: Exclude<UploadStatus, { uploadState: 'done' }>;
  onRetry: () => void;
  onRemove: () => void;
}

/**
 * Covers the preview area of a document card. Touches outside its buttons reach the canvas.
 * Like all board content, its text follows the zoom and not the phone's text size.
 */
export function UploadCard({ item, status, onRetry, onRemove }: UploadCardProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const cardScale = getDocumentScale(item);
  const isFailed = status.uploadState === 'failed';
  const cardStyle = {
    width: item.w / cardScale,
    height: item.h / cardScale,
    transform: [{ rotate: `${item.rotation}rad` }],
  };
  return (
    <View style={[styles.card, cardStyle]}>
      <View style={[styles.preview, isFailed && styles.failedPreview]}>
        {isFailed ? (
          <UploadFailure httpStatus={status.httpStatus} onRetry={onRetry} />
        ) : (
          <UploadProgress item={item} progress={status.progress} />
        )}
      </View>
      <IconButton
        icon="close"
        iconSize={20}
        color={isFailed ? 'error' : 'primary'}
        label={t(isFailed ? 'upload.remove' : 'upload.cancel')}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

function UploadProgress({
  item,
  progress,
}: {
  item: DocumentItem;
  progress: number;
}): ReactElement {
  const { t, i18n } = useTranslation('documents');
  const styles = useStyles();
  const { fileName, sizeBytes } = item.content;
  return (
    <View style={styles.progress}>
      <Text variant="label" color="primary" align="center" allowFontScaling={false}>
        {progress < 1
          ? t('upload.progress', { percentage: Math.floor(progress * 100) })
          : t('upload.finishing')}
      </Text>
      <ProgressBar
        progress={progress}
        label={t('upload.progressLabel', { fileName })}
        style={styles.track}
      />
      <Text
        variant="caption"
        weight="regular"
        color="foregroundSubtle"
        align="center"
        allowFontScaling={false}
      >
        {t('upload.transferred', {
          transferred: formatByteSize(sizeBytes * progress, i18n.language),
          total: formatByteSize(sizeBytes, i18n.language),
        })}
      </Text>
    </View>
  );
}

function UploadFailure({
  httpStatus,
  onRetry,
}: {
  httpStatus: number | null;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const styles = useStyles();
  const refusal = REFUSAL_BY_STATUS[httpStatus ?? 0];
  const message = t(`upload.${refusal ?? 'failed'}`);
  useAnnouncement(message);
  return (
    <>
      <View style={styles.failure}>
        <Icon name="error-filled" size={18} color="error" />
        <Text variant="label" color="error" allowFontScaling={false} style={styles.failureText}>
          {message}
        </Text>
      </View>
      {!refusal && (
        <Touchable aria-label={t('common:retry')} onPress={onRetry} style={styles.retryButton}>
          <Icon name="refresh" size={20} />
          <Text weight="semiBold" allowFontScaling={false}>
            {t('common:retry')}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  // The padding leaves the border and the footer that the tile draws uncovered.
  card: {
    position: 'absolute',
    padding: 1,
    paddingBottom: DOCUMENT_CARD.footerHeight + 1,
    pointerEvents: 'box-none',
  },
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: DOCUMENT_CARD.cornerRadius,
    borderTopRightRadius: DOCUMENT_CARD.cornerRadius,
    backgroundColor: colors.primaryContainer,
    pointerEvents: 'box-none',
  },
  failedPreview: { backgroundColor: colors.errorContainer },
  removeButton: { position: 'absolute', top: 0, right: 0 },
  progress: { alignSelf: 'stretch', gap: 8, pointerEvents: 'none' },
  track: { marginHorizontal: 14, backgroundColor: colors.panelBackground },
  failure: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  failureText: { flexShrink: 1 },
  retryButton: {
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.md,
    backgroundColor: colors.panelBackground,
  },
}));
