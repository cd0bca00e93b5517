import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  logs: { level: 'silent', file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    '@hey-api/sdk',
    // JSON Schemas give the forms the server's length and range limits.
    { name: '@hey-api/schemas', type: 'form' },
  ],
});
