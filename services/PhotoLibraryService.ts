export interface PhotoLibraryService {
  /** Whether access was refused. Never prompts. */
  isDenied(): Promise<boolean>;
  /** Prompts if undecided, and tells whether pictures may be saved. */
  requestAccess(): Promise<boolean>;
  save(uri: string): Promise<void>;
}
