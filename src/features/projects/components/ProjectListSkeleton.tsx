import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/tokens';
import { PROJECT_ROW_HEIGHT } from './ProjectRow';
import { THUMBNAIL_SIZE } from './ProjectThumbnail';

const ROW_COUNT = 7;
const LINE_WIDTHS = ['70%', '35%', '50%'] as const;

export function ProjectListSkeleton(): ReactElement {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('list.loading')} style={styles.skeleton}>
      <View style={styles.toolbar}>
        <View style={[styles.block, styles.searchField]} />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={[styles.block, THUMBNAIL_SIZE]} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map(width => (
              <View key={width} style={[styles.block, styles.line, { width }]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  skeleton: { flex: 1, overflow: 'hidden' },
  block: { borderRadius: radii.md, backgroundColor: colors.insetBackground },
  toolbar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  searchField: { height: MIN_TOUCH_TARGET, marginVertical: 1 },
  row: {
    height: PROJECT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panelBackground,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12 },
}));
