import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Banner } from '../../../shared/ui/Banner';
import { BottomSheet } from '../../../shared/ui/BottomSheet';
import { Button } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { canWriteProject } from '../canWriteProject';
import type { LostText, ProjectSession } from '../types';

interface LostTextNoticeProps {
  session: ProjectSession;
  lostText: LostText;
}

/** Offers to keep `lostText` as a new note. Discarding it takes a second step that shows the text. */
export function LostTextNotice({ session, lostText }: LostTextNoticeProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles();
  const canKeep = useStore(session.state, canWriteProject);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const keepAction = { label: t('lostText.keep'), onPress: () => session.keepLostText(lostText) };
  const showAction = { label: t('lostText.show'), onPress: () => setIsSheetVisible(true) };

  return (
    <>
      <Banner
        tone="warning"
        icon="warning"
        message={t(`lostText.${lostText.reason}`)}
        actions={canKeep ? [keepAction, showAction] : [showAction]}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('lostText.title')}
        trailingAction={{ label: t('common:close'), onPress: () => setIsSheetVisible(false) }}
        footer={
          <>
            {canKeep && <Button {...keepAction} />}
            <Button
              variant="destructiveTonal"
              label={t('common:discard')}
              onPress={() => session.dismissLostText(lostText)}
            />
          </>
        }
      >
        <Text selectable variant="bodyLarge" style={styles.text}>
          {lostText.text}
        </Text>
      </BottomSheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  text: {
    margin: spacing.md,
    marginBottom: 0,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.insetBackground,
  },
}));
