import { screen } from '@testing-library/react-native';

import { listOpportunities } from '@/api/generated';

import { runSql } from './support/backend';
import { launchApp } from './support/launchApp';

test('the app launches and reads opportunities from the real server', async () => {
  await launchApp();
  await screen.findByLabelText(/Feed/);

  const { data } = await listOpportunities();

  const rows = await runSql('SELECT id FROM opportunities WHERE id = $1', [data.items[0].id]);
  expect(rows).toHaveLength(1);
});
