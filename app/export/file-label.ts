import type { I18n } from '@/hooks/use-i18n';
import type { CheckedFile } from '@/lib/check/check-types';

/** Returns the required file's label, which defaults to the name of its kind. */
export const getFileLabel = ({ label, kind }: Pick<CheckedFile, 'label' | 'kind'>, t: I18n['t']) =>
  label || t(`common.takeKind.${kind}`);
