import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { useState } from 'react';
import { z } from 'zod';

import { getAccountStorageKey } from '@/stores/accountStorage';
import { endSession } from '@/stores/session';
import { renderHookWithProviders } from '@tests/support/renderWithProviders';

import { useDraft } from './useDraft';

const schema = z.object({ title: z.string() });

function useSwitchableDraft() {
  const [name, setName] = useState('first');
  return { ...useDraft(name, schema), setName };
}

async function renderDraft() {
  return (await renderHookWithProviders(useSwitchableDraft, { signedInAs: 'user-1' })).result;
}

async function reopenDraft(result) {
  await act(async () => result.current.setName('second'));
  await act(async () => result.current.setName('first'));
}

test('keeps values typed just before the form closes', async () => {
  const result = await renderDraft();

  result.current.saveDraft({ title: 'Typed' });
  await reopenDraft(result);

  expect(result.current.draft).toEqual({ title: 'Typed' });
});

test('does not write a pending save after clearDraft', async () => {
  const result = await renderDraft();

  result.current.saveDraft({ title: 'Typed' });
  await act(() => result.current.clearDraft());
  await reopenDraft(result);

  expect(result.current.draft).toBeNull();
});

test('does not write a pending save after sign-out', async () => {
  const result = await renderDraft();

  result.current.saveDraft({ title: 'Typed' });
  await act(() => endSession('signOut'));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('ignores a stored draft that the schema rejects', async () => {
  await AsyncStorage.setItem(getAccountStorageKey('user-1', 'draft:first'), '{"title":1}');

  const result = await renderDraft();

  expect(result.current).toMatchObject({ isLoaded: true, draft: null });
});
