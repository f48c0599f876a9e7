import type { ExportSheetName } from '@/app/export/routes';
import { TextInputSheet } from '@/components/ui';
import { appendRequiredFile, getOrCreateRequiredFileId, setRequiredFileClips } from '@/db/required-files';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';

import { CoverSheet } from './cover-sheet';
import { FileSheet } from './file-sheet';
import { FitSheet } from './fit-sheet';
import { FramingSheet } from './framing-sheet';
import { NameSheet } from './name-sheet';
import { SubtitlesSheet } from './subtitles-sheet';
import { TrimSheet } from './trim-sheet';
import type { ExportForm } from './use-export-form';

export interface OpenSheet {
  /** `nameThenExport` asks for what the file name lacks, then starts the export. */
  name: ExportSheetName | 'file' | 'newFile' | 'nameThenExport';
  requiredFileId?: string | null;
}

interface SetupSheetProps {
  form: ExportForm;
  sheet: OpenSheet;
  onChange(sheet: OpenSheet | null): void;
  onStart(): void;
}

/** Renders the sheet that `sheet` names. */
export function SetupSheet({ form, sheet, onChange, onStart }: SetupSheetProps) {
  const { t } = useI18n();
  const { projectId, files } = form.setup;
  const onClose = () => onChange(null);
  const props = { form, onClose };
  // The default scene gets an ID with its first edit, so a null ID falls back to the first file.
  const file = files.find(({ id }) => id === sheet.requiredFileId) ?? files[0];

  const addFile = useLocalMutation(
    ({ database }, label: string) => {
      // The default takes depend on the number of files, so the present ones are fixed first.
      for (const { id, clips } of files) {
        const draftIds = clips.map((clip) => clip.id);
        setRequiredFileClips(database, getOrCreateRequiredFileId(database, projectId, id), draftIds);
      }
      const kind = label.toLowerCase() === t('common.takeKind.slate').toLowerCase() ? 'slate' : 'scene';
      return appendRequiredFile(database, projectId, { kind, label });
    },
    { onSuccess: ({ id }) => onChange({ name: 'file', requiredFileId: id }) },
  );

  function closeAndStart() {
    onClose();
    onStart();
  }

  switch (sheet.name) {
    case 'cover':
      return <CoverSheet {...props} onEditName={() => onChange({ name: 'name' })} />;
    case 'fit':
      return <FitSheet {...props} />;
    case 'name':
      return <NameSheet {...props} submitLabel={t('common.action.save')} onSaved={onClose} />;
    case 'nameThenExport':
      return <NameSheet {...props} submitLabel={t('exporting.title')} onSaved={closeAndStart} />;
    case 'framing':
      return form.previewClip && <FramingSheet {...props} clip={form.previewClip} />;
    case 'trim':
      return <TrimSheet {...props} initialClips={sheet.requiredFileId && file ? file.clips : form.clips} />;
    case 'subtitles':
      return <SubtitlesSheet {...props} />;
    case 'file':
      return file && <FileSheet {...props} file={file} />;
    case 'newFile':
      return (
        <TextInputSheet
          title={t('exporting.files.add')}
          label={t('exporting.files.label')}
          placeholder={t('common.takeKind.slate')}
          submitLabel={t('common.action.add')}
          maxLength={MAX_TITLE_LENGTH}
          onSubmit={addFile.mutate}
          onClose={onClose}
        />
      );
  }
}
