import type { Language } from '@/constants/languages';
import { i18n } from '@/locales';

import { RejectReasonCodeSchema } from './generated/schemas.gen';

/** Keeps `reason` as the moderator sent it unless `reasonCode` is known to this build. */
export function translateRejectReason(
  reason: string,
  reasonCode: string | null | undefined,
  language: Language,
): string {
  const knownCode = RejectReasonCodeSchema.enum.find((code) => code === reasonCode);
  return knownCode ? i18n.t(`submit:rejectReasons.${knownCode}`, { lng: language }) : reason;
}
