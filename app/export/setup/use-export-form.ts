import { useState } from 'react';

import { getFileLabel } from '@/app/export/file-label';
import type { ExportRoutes } from '@/app/export/routes';
import { findDraft, saveDraft } from '@/db/drafts';
import { getExportSetup } from '@/db/export-setup';
import { getOrCreateRequiredFileId, setRequiredFileClips } from '@/db/required-files';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import type { DraftContent } from '@/lib/draft/draft';
import type { Clip } from '@/lib/export-job/clips';
import { createExportJob } from '@/lib/export-job/export-job';
import {
  createDefaultOptions,
  createRoomCopyOptions,
  getMaxDurationSec,
  listIncludedFiles,
  type ExportOptions,
} from '@/lib/export-job/export-options';
import { findPreviewClip, listClips, type ExportSetup, type SetupFile } from '@/lib/export-job/export-setup';

interface DraftEdit {
  clips: readonly Clip[];
  edit(content: DraftContent): DraftContent;
}

/** Holds what the Export screen shows and changes: the project's files, this visit's options and the resulting job. */
export function useExportForm({ projectId, draftId, roomCopy }: ExportRoutes['Export']) {
  const { t } = useI18n();
  const services = useServices();
  const performerName = useSettings((settings) => settings.performerName);
  const [openedDraftId, setOpenedDraftId] = useState(draftId);
  const setup = useLocalQuery(['exportSetup', projectId, openedDraftId], (database) =>
    getExportSetup(database, projectId, openedDraftId),
  );
  const [changedOptions, setChangedOptions] = useState<Partial<ExportOptions>>(
    roomCopy ? createRoomCopyOptions(setup, roomCopy) : {},
  );
  const options = { ...createDefaultOptions(setup), ...changedOptions };
  const includedFiles = listIncludedFiles(setup, options);

  const createJob = (jobSetup: ExportSetup, name: string) =>
    createExportJob(jobSetup, options, { performerName: name, getFileLabel: (file) => getFileLabel(file, t) });

  const draftEdit = useLocalMutation(({ database }, { clips, edit }: DraftEdit) => {
    for (const { id } of clips) {
      const content = findDraft(database, id)?.content;
      if (content) saveDraft(database, id, edit(content));
    }
  });

  const clipChoice = useLocalMutation(({ database }, { file, clips }: { file: SetupFile; clips: readonly Clip[] }) => {
    const draftIds = clips.map((clip) => clip.id);
    setRequiredFileClips(database, getOrCreateRequiredFileId(database, projectId, file.id), draftIds);
    if (file.clips.some((clip) => clip.id === openedDraftId)) setOpenedDraftId(undefined);
  });

  return {
    setup,
    options,
    naming: { performerName, title: setup.title, role: setup.role, fileNameRule: setup.requirements.fileNameRule },
    job: createJob(setup, performerName),
    maxDurationSec: getMaxDurationSec(options.sizeTarget, setup.requirements),
    includedFiles,
    clips: listClips(includedFiles),
    previewClip: findPreviewClip(includedFiles),
    changeOptions: (changes: Partial<ExportOptions>) => setChangedOptions((current) => ({ ...current, ...changes })),
    editDrafts: draftEdit.mutate,
    chooseClips: clipChoice.mutate,
    /** Reads the stores again, so it includes what was saved since the last render. */
    createCurrentJob: () =>
      createJob(getExportSetup(services.database, projectId, openedDraftId), useSettings.getState().performerName),
  };
}

export type ExportForm = ReturnType<typeof useExportForm>;

export interface FormSheetProps {
  form: ExportForm;
  onClose(): void;
}
