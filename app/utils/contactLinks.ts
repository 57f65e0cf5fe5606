import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { Platform } from 'react-native';

import { normalizeDigits } from './digits';
import { getRegion } from './locale';

export function buildCallUrl(phone: string): string {
  return `tel:${normalizeDigits(phone).replace(/[^\d+]/g, '')}`;
}

/**
 * WhatsApp needs a country code. A national number takes the country of `shopPhone`, or else the
 * phone's region. Returns undefined when `phone` cannot be a number there.
 */
export function buildWhatsAppUrl(
  phone: string,
  shopPhone: string,
  languageTag: string,
): string | undefined {
  const region = parsePhoneNumberFromString(shopPhone)?.country ?? getRegion(languageTag) ?? '';
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(normalizeDigits(phone), defaultCountry);
  return phoneNumber?.isPossible() ? `https://wa.me/${phoneNumber.number.slice(1)}` : undefined;
}

export function buildMapsUrl(address: string): string {
  const baseUrl = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
  return `${baseUrl}?q=${encodeURIComponent(address)}`;
}
