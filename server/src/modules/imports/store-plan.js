import {splitIntoBatches} from './batches.js';
import {
  buildInsert,
  buildUpdate,
  enlargePendingLists,
  executeWrite,
} from './repository.js';

function* generateStatements(resource, {updated, created, buildChanges}) {
  for (const rows of splitIntoBatches(updated)) {
    const changes = rows.map(row => ({
      id: row.record.id,
      ...buildChanges(row),
    }));
    yield buildUpdate(resource, changes);
  }
  for (const rows of splitIntoBatches(created)) {
    yield buildInsert(resource, rows.map(buildChanges));
  }
}

/** Writes the result of `planImport`. Each statement is built while the previous one runs. */
export async function storePlan(transaction, resource, plan) {
  let runningStatement = enlargePendingLists(transaction);
  try {
    for (const statement of generateStatements(resource, plan)) {
      await runningStatement;
      runningStatement = executeWrite(transaction, resource, statement);
    }
  } finally {
    await runningStatement;
  }
}
