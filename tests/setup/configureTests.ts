import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure, screen } from '@testing-library/react-native/pure';

import { i18n } from '@/locales';
import { expectLabelledControls } from '@tests/support/expectLabelledControls';
import { resetNetwork } from '@tests/support/network';
import { resetStores } from '@tests/support/resetStores';

// The hook below unmounts, because the accessibility check needs the rendered tree first.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });

function getRenderedRoot() {
  try {
    return screen.UNSAFE_root;
  } catch {
    // The getter throws when the test rendered nothing or has unmounted.
    return null;
  }
}

afterEach(async () => {
  try {
    const root = getRenderedRoot();
    if (root) expectLabelledControls(root);
  } finally {
    jest.useRealTimers();
    await cleanupAsync();
    resetNetwork();
    await AsyncStorage.clear();
    await resetStores();
    await i18n.changeLanguage('en');
  }
});
