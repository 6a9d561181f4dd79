/** The database has been through a migration that this release does not know. It is left as it is. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor() {
    super("This device's data was written by a newer release. Update Parley.");
  }
}
