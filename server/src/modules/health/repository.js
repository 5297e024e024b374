import sql from 'sql-template-tag';

export function pingDatabase(executor) {
  return executor.execute(sql`SELECT 1`);
}
