export interface AuthBrowser {
  /** Returns the app URL that ended the session, or null when the user closed the browser. */
  openSession(authorizeUrl: string): Promise<string | null>;
}
