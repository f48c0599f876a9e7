import { listUploadableExports, type UploadableFilter } from '@/db/uploadable-exports';
import { useLocalQuery } from '@/hooks/use-local-data';

export const useUploadableExports = (filter: UploadableFilter) =>
  useLocalQuery(['uploadableExports', filter], (database) => listUploadableExports(database, filter));
