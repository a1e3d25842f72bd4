export interface LanguageService {
  /** The device's BCP 47 tags, most preferred first. */
  preferredTags(): string[];
  /** The ISO 4217 codes of the device's regions, in the same order. */
  currencies(): string[];
}
