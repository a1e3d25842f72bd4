export interface ConnectivityService {
  /** Tells the present state, then each change. Returns the unsubscriber. */
  subscribe(listener: (connected: boolean) => void): () => void;
}
