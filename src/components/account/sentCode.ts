import type { Schemas } from '../../services/api/types';

export type SentCode = {
  destination: string;
  /** Epoch milliseconds from which another code may be requested. */
  resendTime: number;
};

export function createSentCode({
  destination,
  resendAfterSeconds,
}: Schemas['CodeSentResponse']): SentCode {
  return { destination, resendTime: Date.now() + resendAfterSeconds * 1000 };
}

export function getResendDelaySeconds(resendTime: number): number {
  return Math.max(0, Math.ceil((resendTime - Date.now()) / 1000));
}
