import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // Files are overwritten in place: a running Metro loses a directory that is deleted and recreated.
  output: { path: 'src/api/generated', clean: false },
  logs: { level: 'silent', file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    '@hey-api/sdk',
    // JSON Schemas give the forms the server's length and range limits.
    { name: '@hey-api/schemas', type: 'form' },
  ],
});
