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

afterEach(async () => {
  try {
    if (!screen.isDetached && screen.toJSON() !== null) expectLabelledControls(screen.UNSAFE_root);
  } finally {
    jest.useRealTimers();
    await cleanupAsync();
    resetNetwork();
    await AsyncStorage.clear();
    await resetStores();
    await i18n.changeLanguage('en');
  }
});
