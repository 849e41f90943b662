import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // Deleting and recreating the directory makes a running Metro lose track of its files.
  output: { path: './lib/api/generated', clean: false },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', validator: { response: 'zod' }, auth: false },
    { name: '@tanstack/react-query', queryKeys: { tags: true } },
  ],
});
