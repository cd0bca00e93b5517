import { randomUUID } from 'expo-crypto';

import { readText, writeTexts } from '@/utils/storage';

const INSTALLATION_ID_KEY = 'dareecha.installationId';

export async function getInstallationId(): Promise<string> {
  const installationId = (await readText(INSTALLATION_ID_KEY)) ?? randomUUID();
  await writeTexts([[INSTALLATION_ID_KEY, installationId]]);
  return installationId;
}
