import type { RoomCopySource } from '@/lib/export-job/export-options';

/** A request to export a video again within a room's limits, and then offer it to the room `roomId`. */
type RoomCopy = RoomCopySource & { roomId: string };

export type ExportSheetName = 'cover' | 'fit' | 'name' | 'framing' | 'trim' | 'subtitles';

export type ExportRoutes = {
  /** `sheet` opens at once, for the required file `requiredFileId`. */
  Export: {
    projectId: string;
    draftId?: string;
    roomCopy?: RoomCopy;
    sheet?: ExportSheetName | 'file';
    requiredFileId?: string | null;
  };
  /** Without `exportIds`, it checks the newest videos of each required file. */
  RequirementCheck: { projectId: string; exportIds?: string[] };
};
