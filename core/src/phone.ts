import { type CountryCode, getCountries, parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const countries: string[] = getCountries();

/** Spellings that numbering plans have retired, but that address books and WhatsApp still hold. */
const retiredSpellings: [pattern: RegExp, current: string][] = [
  [/^\+521(\d{10})$/, '+52$1'],
  [/^\+55(\d\d)([6-9]\d{7})$/, '+55$19$2'],
];

/** A phone as someone typed or pasted it, in E.164, or null when it can't be one. */
export function parsePhone(text: string, country: string): string | null {
  const visible = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^\((\+\d+)\)/, '$1');
  const read = parsePhoneNumberFromString(visible, {
    defaultCountry: country as CountryCode,
    extract: false,
  });
  if (!read) return null;
  const current = retiredSpellings.reduce<string>(
    (number, [old, now]) => number.replace(old, now),
    read.number,
  );
  const phone = current === read.number ? read : parsePhoneNumberFromString(current);
  // A number with its country code is taken on its length alone, since numbering plans outrun their metadata.
  const usable = visible.startsWith('+') ? phone?.isPossible() : phone?.isValid();
  return phone && usable ? phone.number : null;
}

export const formatPhone = (phone: string): string =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

export const whatsAppUrl = (phone: string, message?: string): string =>
  `https://wa.me/${phone.slice(1)}${message ? `?text=${encodeURIComponent(message)}` : ''}`;
