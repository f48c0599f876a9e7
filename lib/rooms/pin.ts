import { PIN_LENGTH } from '@/shared/cloud-limits';

/** Returns a random PIN from the system's cryptographic generator. */
export function generatePin(): string {
  const [randomValue = 0] = crypto.getRandomValues(new Uint32Array(1));
  return String(randomValue % 10 ** PIN_LENGTH).padStart(PIN_LENGTH, '0');
}
