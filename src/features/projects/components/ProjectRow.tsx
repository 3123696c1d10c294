import type { TFunction } from 'i18next';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Badge } from '../../../shared/ui/Badge';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { ProjectListEntry } from '../../sync/types';
import { formatEditedTime } from '../list/formatEditedTime';
import { formatOwnerName } from '../list/formatOwnerName';
import { ProjectThumbnail } from './ProjectThumbnail';

export const PROJECT_ROW_HEIGHT = 100;

interface ProjectRowProps {
  entry: ProjectListEntry;
  now: Date;
  /** Gives the name a second line. At the normal size the row is exactly PROJECT_ROW_HEIGHT high. */
  isTextEnlarged: boolean;
  onPress: (entry: ProjectListEntry) => void;
  onLongPress: (entry: ProjectListEntry) => void;
}

function getBadgeProps(
  { isCached, pendingOpCount }: ProjectListEntry,
  hasNetwork: boolean,
  t: TFunction<'projects'>,
): (ComponentProps<typeof Badge> & { label: string }) | null {
  if (pendingOpCount > 0) {
    return { tone: 'warning', icon: 'sync', label: t('list.unsynced') };
  }
  if (isCached) {
    return { tone: 'neutral', icon: 'download-done', label: t('list.cached') };
  }
  return hasNetwork ? null : { tone: 'neutral', icon: 'cloud-off', label: t('list.onlineOnly') };
}

export const ProjectRow = memo(function ProjectRowContent({
  entry,
  now,
  isTextEnlarged,
  onPress,
  onLongPress,
}: ProjectRowProps): ReactElement {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const hasNetwork = useHasNetwork();
  const { project } = entry;
  const canOpen = entry.isCached || hasNetwork;
  const ownerName = formatOwnerName(project, t);
  const editedTime = formatEditedTime(new Date(project.updatedAt), now, t);
  const badgeProps = getBadgeProps(entry, hasNetwork, t);

  return (
    <Touchable
      aria-label={[project.name, ownerName, editedTime, badgeProps?.label]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('actions.label') }]}
      onAccessibilityAction={() => onLongPress(entry)}
      onPress={() => onPress(entry)}
      onLongPress={() => onLongPress(entry)}
      style={styles.row}
      pressedStyle={styles.pressedRow}
    >
      <View style={!canOpen && styles.dimmed}>
        <ProjectThumbnail project={project} />
      </View>
      <View style={styles.details}>
        <Text
          variant="headline"
          color={canOpen ? 'foreground' : 'foregroundSubtle'}
          numberOfLines={isTextEnlarged ? 2 : 1}
        >
          {project.name}
        </Text>
        <Text color="foregroundSubtle" numberOfLines={1}>
          {ownerName}
        </Text>
        <View style={styles.statusLine}>
          <Text variant="footnote" color="foregroundSubtle">
            {editedTime}
          </Text>
          {badgeProps && <Badge {...badgeProps} />}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: {
    minHeight: PROJECT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panelBackground,
  },
  pressedRow: { backgroundColor: colors.insetBackground },
  dimmed: { opacity: 0.45 },
  details: { flex: 1, gap: 1, paddingVertical: spacing.xs },
  statusLine: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
}));
