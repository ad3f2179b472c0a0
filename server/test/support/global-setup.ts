import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/db/migrations.js';
import { createTemporaryDatabase, exitIfPostgresIsUnreachable } from './postgres.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  await exitIfPostgresIsUnreachable();
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
