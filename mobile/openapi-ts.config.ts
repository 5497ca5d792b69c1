import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.json',
  output: 'src/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    // Without a global client, every call must name the one that holds its address and token.
    { name: '@hey-api/sdk', client: false },
  ],
});
