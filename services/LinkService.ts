export interface LinkService {
  /** Hands the address to the system. Rejects when nothing can open it. */
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** The link that launched the app. */
  initial(): Promise<string | null>;
  /** Links that arrive while it runs. Returns the unsubscriber. */
  subscribe(listener: (url: string) => void): () => void;
}
