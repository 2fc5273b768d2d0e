const { once } = require('node:events');
const { createServer } = require('node:http');
const sirv = require('sirv');

/** Serves a folder on this machine until the script ends, and returns its address. */
async function serve(folder) {
  const server = createServer(sirv(folder)).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

module.exports = { serve };
