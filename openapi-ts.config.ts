import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './lib/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', validator: { response: 'zod' }, auth: false },
    { name: '@tanstack/react-query', queryKeys: { tags: true } },
  ],
});
