import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { hasFullText } from '@/offline/savedEntries';
import { SAVE_QUEUE_BUDGET_BYTES } from '@/offline/storageBudgets';
import { buildOpportunity } from '@tests/factories/opportunity';
import { buildLongUrduItem, buildSavedItem } from '@tests/factories/savedItem';
import { goOffline } from '@tests/support/network';
import { makeChange, renderSaved } from '@tests/support/renderSaved';

async function restartOfflineWith(savedItems) {
  const app = await renderSaved({ savedItems });
  await goOffline();
  return (await app.restart()).result.current.entries;
}

function buildItems(count, buildItem) {
  return Array.from({ length: count }, (_, index) => buildItem({ dayCount: count - index }));
}

test('200 ordinary items keep their full text offline', async () => {
  const entries = await restartOfflineWith(buildItems(200, buildSavedItem));

  expect(entries.filter(({ opportunity }) => hasFullText(opportunity))).toHaveLength(200);
});

test('200 maximum-length Urdu items all stay in the offline list', async () => {
  expect(await restartOfflineWith(buildItems(200, buildLongUrduItem))).toHaveLength(200);
});

test('over the budget, the nearest deadline keeps its text and the farthest loses it', async () => {
  const savedItems = buildItems(200, buildLongUrduItem);

  const entries = await restartOfflineWith(savedItems);

  expect(entries[0].opportunity).toEqual(savedItems.at(-1).opportunity);
  expect(hasFullText(entries.at(-1).opportunity)).toBe(false);
});

test('long Urdu items saved offline all fit in the queue budget', async () => {
  const app = await renderSaved();
  await goOffline();

  for (const { opportunity } of buildItems(20, buildLongUrduItem)) {
    await makeChange('save', opportunity);
  }

  const storedQueue = await AsyncStorage.getItem('saveQueue:user-a');
  expect(Buffer.byteLength(storedQueue)).toBeLessThanOrEqual(SAVE_QUEUE_BUDGET_BYTES);
  expect(app.listTitles()).toHaveLength(20);
});

test('the 201st save is refused with the limit', async () => {
  const app = await renderSaved({ savedItems: buildItems(200, buildSavedItem) });

  await makeChange('save', buildOpportunity());

  expect(screen.getByText(/You can save up to 200 opportunities/)).toBeOnTheScreen();
  expect(app.listTitles()).toHaveLength(200);
});

test('saving an item again keeps its applied mark', async () => {
  const item = buildSavedItem({ isApplied: true });
  const app = await renderSaved({ savedItems: [item] });
  await goOffline();

  await makeChange('save', item.opportunity);

  expect(app.result.current.entries[0].isApplied).toBe(true);
});
