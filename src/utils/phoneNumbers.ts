import { PhoneNumberFormat, PhoneNumberUtil, type PhoneNumber } from 'google-libphonenumber';

import { normalizeSearchText } from './normalizeSearchText';

export const DEFAULT_PHONE_COUNTRY = 'PK';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);
const phoneNumberUtil = PhoneNumberUtil.getInstance();

function parsePhoneNumber(text: string, country: string): PhoneNumber | null {
  try {
    const phoneNumber = phoneNumberUtil.parse(normalizeSearchText(text), country);
    return phoneNumberUtil.isValidNumber(phoneNumber) ? phoneNumber : null;
  } catch {
    return null;
  }
}

/** Returns `text` in E.164, or null if it is invalid. `country` applies unless it starts with +. */
export function normalizePhoneNumber(text: string, country: string): string | null {
  const phoneNumber = parsePhoneNumber(text, country);
  return phoneNumber && phoneNumberUtil.format(phoneNumber, PhoneNumberFormat.E164);
}

/** Groups the digits of an E.164 number. */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumber(phone, DEFAULT_PHONE_COUNTRY);
  return phoneNumber ? phoneNumberUtil.format(phoneNumber, PhoneNumberFormat.INTERNATIONAL) : phone;
}

/** Splits an E.164 number into its ISO country code and the digits after the calling code. */
export function splitPhoneNumber(phone: string): { country: string; nationalNumber: string } {
  const phoneNumber = parsePhoneNumber(phone, DEFAULT_PHONE_COUNTRY);
  const country = phoneNumber && phoneNumberUtil.getRegionCodeForNumber(phoneNumber);
  if (!phoneNumber || !country) return { country: DEFAULT_PHONE_COUNTRY, nationalNumber: phone };
  return { country, nationalNumber: formatPhoneNumber(phone).replace(/^\+\d+ /, '') };
}

export function getCallingCode(country: string): string {
  return `+${phoneNumberUtil.getCountryCodeForRegion(country)}`;
}

export function getFlagEmoji(country: string): string {
  const codePoints = Array.from(
    country,
    (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
  );
  return String.fromCodePoint(...codePoints);
}
