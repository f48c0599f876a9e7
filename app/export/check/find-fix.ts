import type { ExportRoutes } from '@/app/export/routes';
import type { RootNavigation } from '@/app/navigation/routes';
import type { ProjectCheck } from '@/db/project-check';
import type { CheckLine } from '@/lib/check/check-types';
import type { AppMessageKey } from '@/locales/app';

export interface Fix {
  labelKey: AppMessageKey;
  onPress(): void;
}

/** Returns the action that mends `line`. A passing line has none, nor has an item that only the user can tick. */
export function findFix(line: CheckLine, check: ProjectCheck, navigation: RootNavigation): Fix | null {
  if (line.status === 'pass') return null;
  const { projectId } = check;
  const requiredFileId = 'file' in line ? line.file.id : undefined;
  const createExportFix = (labelKey: AppMessageKey, sheet?: ExportRoutes['Export']['sheet']): Fix => ({
    labelKey,
    onPress: () => navigation.navigate('Export', { projectId, sheet, requiredFileId }),
  });
  const createRecordFix = (options: { kind?: 'scene' | 'slate'; framing?: 'fullBody' }): Fix => ({
    labelKey: 'exporting.check.fix.record',
    onPress: () => navigation.navigate('Recorder', { projectId, ...options }),
  });

  switch (line.kind) {
    case 'duration':
      if (line.status === 'fail') return createExportFix('exporting.trim.title', 'trim');
      return createRecordFix({ kind: line.file.kind });
    case 'size':
      return createExportFix(line.sizeBytes === null ? 'exporting.title' : 'exporting.check.fix.shrink');
    case 'ratio':
      return createExportFix('exporting.title');
    case 'subtitles':
      return createExportFix('common.action.add', 'subtitles');
    case 'deadline':
      return {
        labelKey: 'common.action.edit',
        onPress: () => navigation.popTo('Project', { projectId, screen: 'Brief' }),
      };
  }

  switch (line.item.topic) {
    case 'slate':
      if (check.hasSlateClip) return createExportFix('exporting.title');
      return check.hasSlateTake
        ? createExportFix('exporting.check.fix.join', 'file')
        : createRecordFix({ kind: 'slate' });
    case 'fullBodyShot':
      return createRecordFix({ kind: 'slate', framing: 'fullBody' });
    case 'profiles':
    case 'hands':
      return createRecordFix({ kind: 'slate' });
    case 'fileName':
      return createExportFix('common.action.rename', 'name');
    case 'singleFile':
    case 'separateFiles':
      return createExportFix('exporting.title');
    default:
      return null;
  }
}
