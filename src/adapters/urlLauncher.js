import {Linking} from 'react-native';

export const urlLauncher = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  /**
   * Detects only the schemes under `<queries>` in AndroidManifest.xml and
   * LSApplicationQueriesSchemes in Info.plist. iOS rejects for any other.
   */
  canOpenUrl: url => Linking.canOpenURL(url).catch(() => false),
};
