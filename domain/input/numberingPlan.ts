import { parsePhoneNumberFromString, type MetadataJson, type PhoneNumber } from 'libphonenumber-js/core';
import romanianPlan from '@/assets/phone-plan.json';

/** Undefined for a number of any other country. */
export function romanianNumber(digits: string): PhoneNumber | undefined {
  return parsePhoneNumberFromString(digits, 'RO', romanianPlan as unknown as MetadataJson);
}
