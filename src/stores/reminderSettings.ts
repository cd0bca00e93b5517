import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ReminderSettings {
  isEnabled: boolean;
  /** Android allows a second prompt after a refusal; saving must not trigger it. */
  hasRequestedPermission: boolean;
}

export const useReminderSettings = create<ReminderSettings>()(
  persist((): ReminderSettings => ({ isEnabled: true, hasRequestedPermission: false }), {
    name: 'reminderSettings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
