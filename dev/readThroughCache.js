const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

/** Returns the JSON value at `entryPath`, which `createValue()` gives if missing. */
function readThroughCache(entryPath, createValue) {
  if (fs.existsSync(entryPath)) {
    return JSON.parse(fs.readFileSync(entryPath, 'utf8'));
  }
  const value = createValue();
  // Processes share the cache, so an entry gets its name only when complete.
  const temporaryPath = `${entryPath}.${randomUUID()}`;
  fs.mkdirSync(path.dirname(entryPath), {recursive: true});
  fs.writeFileSync(temporaryPath, JSON.stringify(value));
  fs.renameSync(temporaryPath, entryPath);
  return value;
}

module.exports = {readThroughCache};
