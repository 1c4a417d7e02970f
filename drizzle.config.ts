import { defineConfig } from 'drizzle-kit';

export default defineConfig({
    dialect: 'postgresql',
    schema: ['server/*/tables.ts', 'server/records/eachTable.js'],
    out: 'server/db/migrations',
    casing: 'snake_case',
});
