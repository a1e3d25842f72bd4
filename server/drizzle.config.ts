import {defineConfig} from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/features/*/*Tables.ts',
  out: './migrations',
  casing: 'snake_case',
});
