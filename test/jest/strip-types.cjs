const { createHash } = require('node:crypto');
const { stripTypeScriptTypes } = require('node:module');

/** A jest transformer that runs TypeScript the way Node does in production. */
module.exports = {
  process: (source) => ({ code: stripTypeScriptTypes(source) }),
  getCacheKey: (source) => createHash('sha256').update(source).digest('hex'),
};
