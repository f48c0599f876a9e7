import { createHmac, timingSafeEqual } from 'node:crypto';

/** The first part names the purpose, so that a signature made for one purpose is invalid for every other. */
type Message = [purpose: string, ...values: (string | number)[]];

export interface Signer {
  sign(message: Message): string;
  verify(message: Message, signature: string): boolean;
}

export function createSigner(secret: string): Signer {
  const sign = (message: Message) => createHmac('sha256', secret).update(JSON.stringify(message)).digest('base64url');
  return {
    sign,
    verify(message, signature) {
      const expectedBytes = Buffer.from(sign(message));
      const actualBytes = Buffer.from(signature);
      return expectedBytes.length === actualBytes.length && timingSafeEqual(expectedBytes, actualBytes);
    },
  };
}
