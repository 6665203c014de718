export interface PreviewSettings {
  apiUrl: string;
  /** Whether to draw the device frame, the test logins and incoming mail. */
  showsTools: boolean;
}

declare global {
  interface Window {
    /** Set by the end-to-end tests, which each have their own server. */
    previewSettings?: PreviewSettings;
  }
}

export const previewSettings: PreviewSettings = window.previewSettings ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080',
  showsTools: true,
};
