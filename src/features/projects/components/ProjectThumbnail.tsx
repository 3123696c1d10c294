import type { Project } from '@inkhall/core/protocol/projects';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { useCachedImageUri } from '../../documents/hooks/useCachedImageUri';
import { DotGrid } from './DotGrid';

export const THUMBNAIL_SIZE = { width: 112, height: 80 };
const COMPACT_THUMBNAIL_SIZE = { width: 63, height: 45 };

interface ProjectThumbnailProps {
  project: Project;
  isCompact?: boolean;
}

/** The server's picture of the board, or an empty canvas while there is none on disk. */
export function ProjectThumbnail({
  project,
  isCompact = false,
}: ProjectThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { thumbnailPath } = project;
  const uri = useCachedImageUri(thumbnailPath ? `${thumbnailPath}?theme=${colorScheme}` : null);
  const size = isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  return (
    <View aria-hidden style={[styles.thumbnail, size]}>
      {uri === null ? (
        <DotGrid />
      ) : (
        <Image source={{ uri }} fadeDuration={0} style={styles.image} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  thumbnail: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.md,
    backgroundColor: colors.canvasBackground,
  },
  image: { flex: 1 },
}));
