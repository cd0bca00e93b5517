import * as Linking from 'expo-linking';

export interface LinkOpener {
  /** Opens an https, tel or mailto URL outside the app. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
