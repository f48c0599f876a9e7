import { listUploadableExports } from '@/db/uploadable-exports';
import { useLocalQuery } from '@/hooks/use-local-data';

export const useUploadableExports = () => useLocalQuery(['uploadableExports'], listUploadableExports);
