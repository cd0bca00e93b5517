import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each branch loads lazily: native modules throw on import in a browser, and the preview's
// stand-ins need the DOM.
if (Platform.OS === 'web') {
  registerRootComponent(require('./preview/createPreviewApp').createPreviewApp());
} else {
  require('../index');
}
