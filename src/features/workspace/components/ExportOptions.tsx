import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../shared/api/account';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { ListRow } from '../../../shared/ui/ListRow';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import type { CanvasController } from '../../canvas/types';
import type { ExportRequest } from '../export/exportFiles';
import { useOutline } from '../hooks/useOutline';

interface ExportOptionsProps {
  canvas: CanvasController;
  onSelect: (request: ExportRequest) => void;
}

export function ExportOptions({ canvas, onSelect }: ExportOptionsProps): ReactElement {
  const { t } = useTranslation('workspace');
  const [isChoosingFrame, setIsChoosingFrame] = useState(false);
  const hasServerExports = useAccount().hasFeature('exports');
  const hasNetwork = useHasNetwork();
  const sections = useOutline(canvas);
  const frames = sections.flatMap(section => section.frame ?? []);
  const hasNotes = sections.some(section => section.items.some(item => item.type === 'note'));
  const canExportBoard = hasNetwork && canvas.scene.getItemCount() > 0;

  if (isChoosingFrame) {
    return (
      <>
        <ListRow
          icon="arrow-back"
          color="primary"
          label={t('export.allFormats')}
          onPress={() => setIsChoosingFrame(false)}
        />
        {frames.map(({ id, content }) => (
          <ListRow
            key={id}
            icon="grid-3x3"
            label={content.title.trim() || t('outline.untitledFrame')}
            maxLabelLines={2}
            onPress={() => onSelect({ format: 'png', frameId: id })}
          />
        ))}
      </>
    );
  }
  return (
    <>
      {hasServerExports && (
        <>
          <SectionHeader title={hasNetwork ? t('export.board') : t('export.boardOffline')} />
          <ListRow
            icon="image"
            label={t('export.boardImage')}
            value="PNG"
            isDisabled={!canExportBoard}
            onPress={() => onSelect({ format: 'png' })}
          />
          {frames.length > 0 && (
            <ListRow
              icon="grid-3x3"
              label={t('export.frameImage')}
              value="PNG"
              isDisabled={!canExportBoard}
              onPress={() => setIsChoosingFrame(true)}
            />
          )}
          <ListRow
            icon="picture-as-pdf"
            label={frames.length > 0 ? t('export.framePages') : t('export.boardPage')}
            value="PDF"
            isDisabled={!canExportBoard}
            onPress={() => onSelect({ format: 'pdf' })}
          />
        </>
      )}
      <SectionHeader title={hasNotes ? t('export.notes') : t('export.noNotes')} />
      <ListRow
        icon="table"
        label={t('export.spreadsheet')}
        value="CSV"
        isDisabled={!hasNotes}
        onPress={() => onSelect({ format: 'csv' })}
      />
      <ListRow
        icon="format-list-bulleted"
        label={t('export.list')}
        value="Markdown"
        isDisabled={!hasNotes}
        onPress={() => onSelect({ format: 'md' })}
      />
    </>
  );
}
