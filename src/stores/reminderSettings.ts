import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ReminderSettings {
  isEnabled: boolean;
}

export const useReminderSettings = create<ReminderSettings>()(
  persist((): ReminderSettings => ({ isEnabled: true }), {
    name: 'reminderSettings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
