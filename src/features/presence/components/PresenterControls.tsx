import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Button } from '../../../shared/ui/Button';
import type { PresenceProps } from '../createPresenceController';

/** Previous, Laser and Next. The buttons wrap onto further rows at large text sizes. */
export function PresenterControls({ presence }: PresenceProps): ReactElement {
  const { t } = useTranslation('presence');
  const styles = useStyles();
  const { frameNavigator, laserPointer } = presence;
  const { frames, currentIndex } = useStore(frameNavigator.state);
  const isLaserActive = useStore(laserPointer.state, state => state.isActive);
  const hasFrames = frames.length > 0;

  return (
    <View style={styles.controls}>
      {hasFrames && (
        <Button
          variant="secondary"
          icon="chevron-left"
          label={t('presenting.previous')}
          isDisabled={currentIndex <= 0}
          onPress={() => frameNavigator.showFrame(currentIndex - 1)}
          style={styles.stepButton}
        />
      )}
      <Button
        variant={isLaserActive ? 'destructive' : 'destructiveTonal'}
        icon="stylus-laser-pointer"
        label={t('presenting.laser')}
        isSelected={isLaserActive}
        onPress={() => laserPointer.setActive(!isLaserActive)}
        style={styles.laserButton}
      />
      {hasFrames && (
        <Button
          trailingIcon="chevron-right"
          label={t('presenting.next')}
          isDisabled={currentIndex === frames.length - 1}
          onPress={() => frameNavigator.showFrame(currentIndex + 1)}
          style={styles.stepButton}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  controls: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  stepButton: { flexGrow: 3, minWidth: 112, paddingHorizontal: spacing.xs },
  laserButton: { flexGrow: 1, paddingHorizontal: spacing.xs },
}));
