// Generates src/api from the server's OpenAPI file. An operation's tags are its cache topics.
import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.yaml',
  output: 'src/api',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    {
      name: '@tanstack/react-query',
      queryKeys: { tags: true },
      infiniteQueryKeys: false,
      infiniteQueryOptions: false,
      mutationOptions: { meta: operation => ({ topics: operation.tags }) },
    },
  ],
});
