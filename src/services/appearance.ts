export interface Appearance {
  /** Applies to the views that the system draws for the app: pickers, dialogs and share sheets. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
}
