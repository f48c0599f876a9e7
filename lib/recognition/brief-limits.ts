import { UserError } from '@/lib/user-error';
import { BRIEF_LIMITS } from '@/shared/input-limits';
import { MEGABYTE } from '@/shared/units';

const { maxSizeBytes, maxPageCount, maxCharacterCount } = BRIEF_LIMITS;

export function assertBriefSize({ name, sizeBytes }: { name: string; sizeBytes: number }): void {
  if (sizeBytes > maxSizeBytes) throw new UserError('brief.error.tooLarge', { name, max: maxSizeBytes / MEGABYTE });
}

export function assertPageCount(pageCount: number): void {
  if (pageCount > maxPageCount) throw new UserError('brief.error.tooManyPages', { max: maxPageCount });
}

export function assertCharacterCount(characterCount: number): void {
  if (characterCount > maxCharacterCount) throw new UserError('brief.error.tooLong', { max: maxCharacterCount });
}
