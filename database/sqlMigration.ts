import type { MigrationInterface, QueryRunner } from 'typeorm';

/** `name` ends in a millisecond timestamp, by which TypeORM orders migrations. */
export function sqlMigration(name: string, statements: string[]): new () => MigrationInterface {
  return class {
    readonly name = name;

    async up(runner: QueryRunner): Promise<void> {
      for (const statement of statements) await runner.query(statement);
    }

    async down(): Promise<void> {
      throw new Error('A device database only migrates forwards.');
    }
  };
}
