export interface LanguageService {
  /** The device's BCP 47 tags, most preferred first. */
  preferredTags(): string[];
}
