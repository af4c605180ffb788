import { Database } from "node-sqlite3-wasm";

// Real SQLite behind the part of expo-sqlite's API that the app uses. In memory without `filePath`.
export function createNodeDatabase(filePath) {
  const database = new Database(filePath);
  // WebAssembly SQLite cannot roll back an interrupted transaction whose pages spilled to the file.
  database.exec("PRAGMA cache_spill = off");
  // expo-sqlite opens connections with foreign keys off.
  database.exec("PRAGMA foreign_keys = off");
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => database.all(sql, params),
    getFirstAsync: async (sql, params) => database.get(sql, params),
    // The database stays open, so that it can be "reopened" after a simulated restart.
    closeAsync: async () => {},
  };
}
