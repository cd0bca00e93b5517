interface StackUrls {
  previewUrl: string;
  apiUrl: string;
  issuerUrl: string;
}

export function getStackUrls(): StackUrls {
  const json = process.env.E2E_STACK_URLS;
  if (!json) throw new Error('E2E_STACK_URLS is not set; globalSetup has not run');
  return JSON.parse(json) as StackUrls;
}
