/* global self, Worker */
// SQLite loads while the app's own script does. platform/sqlite/index.web.ts takes the worker over.
self.earlySqliteWorker = new Worker('/app/workers/sqlite.js', { type: 'module' });
self.earlySqliteWorker.onerror = () => delete self.earlySqliteWorker;
