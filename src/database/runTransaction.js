/** Runs `task` in a transaction on `connection`. Rolls back and rejects if any step fails. */
export async function runTransaction(connection, task) {
  await connection.execute('BEGIN IMMEDIATE', []);
  try {
    const result = await task();
    await connection.execute('COMMIT', []);
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execute('ROLLBACK', []).catch(() => {});
    throw error;
  }
}
