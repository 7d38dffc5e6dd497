import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/db/*Tables.ts',
  out: './migrations',
  casing: 'snake_case',
});
