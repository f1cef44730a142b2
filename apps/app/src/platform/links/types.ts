/** The address that the app was opened with, including its fragment. */
export interface Links {
  prefixes: string[];
  getCurrentUrl(): Promise<string | null>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
  /** Forgets the current address, so that the next navigator starts at Home. */
  clearCurrentUrl(): void;
  /**
   * Reports that the user has left the screen of the opened link, so that it is not opened again.
   * Absent in the browser, whose address follows navigation.
   */
  dismissLink?(): void;
}
