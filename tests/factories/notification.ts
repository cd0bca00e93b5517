let lastId = 0;

export function buildNotification(overrides = {}) {
  lastId += 1;
  return {
    id: String(lastId),
    type: 'new_opportunity',
    event: 'opportunity_published',
    parameters: { title: `Opportunity ${lastId}` },
    title: 'New opportunity',
    body: `Opportunity ${lastId}`,
    targetId: `opportunity-${lastId}`,
    read: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
