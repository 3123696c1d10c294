import type { Project } from '@inkhall/core/protocol/projects';
import { noop } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { BottomSheet } from '../../../shared/ui/BottomSheet';
import { Button } from '../../../shared/ui/Button';
import { TextField } from '../../../shared/ui/TextField';
import { generateId } from '../../../shared/utils/generateId';
import { useCreateProject } from '../hooks/useProjectMutations';
import { useProjectNameField } from '../hooks/useProjectNameField';
import type { TemplateName } from '../templates/templates';
import { RequestBanner } from './RequestBanner';
import { TemplatePicker } from './TemplatePicker';

interface NewProjectSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Only Cancel discards the form; a sheet that was dismissed otherwise reopens with it. */
export function NewProjectSheet({ isVisible, onClose }: NewProjectSheetProps): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const styles = useStyles();
  const navigation = useRootNavigation();
  const hasNetwork = useHasNetwork();
  const { fieldProps, validateName, discardDraft } = useProjectNameField('');
  const [templateName, setTemplateName] = useState<TemplateName>('blank');
  const creation = useCreateProject();

  function closeSheet(): void {
    creation.reset();
    onClose();
  }

  function discardAndClose(): void {
    discardDraft();
    setTemplateName('blank');
    closeSheet();
  }

  function openProject(project: Project): void {
    discardAndClose();
    navigation.navigate('Workspace', { projectId: project.id });
  }

  function handleSubmit(): void {
    const name = validateName();
    if (name === null || !hasNetwork || creation.isPending) {
      return;
    }
    // A retry repeats the id, so a request whose response was lost creates no second project.
    const failedRequest = creation.variables;
    const projectId = failedRequest?.name === name ? failedRequest.projectId : generateId();
    creation.mutate({ projectId, name, templateName }, { onSuccess: openProject });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={creation.isPending ? noop : closeSheet}
      title={t('create.title')}
      leadingAction={{
        label: t('common:cancel'),
        onPress: creation.isPending ? noop : discardAndClose,
      }}
      footer={
        <>
          <RequestBanner offlineMessage={t('needsConnection.create')} error={creation.error} />
          <Button
            label={t('create.submit')}
            isDisabled={!hasNetwork}
            isLoading={creation.isPending}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <View style={styles.form}>
        <TextField
          {...fieldProps}
          placeholder={t('name.placeholder')}
          onSubmitEditing={handleSubmit}
        />
        <TemplatePicker value={templateName} onChange={setTemplateName} />
      </View>
    </BottomSheet>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  form: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xs },
}));
