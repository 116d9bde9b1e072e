#!/usr/bin/env node
const { once } = require('node:events');
const http = require('node:http');
const sirv = require('sirv');

/** Serves an exported web build on this machine alone. Port 0 takes any free one. */
const serve = async (folder, port = 0) => {
  const server = http.createServer(sirv(folder, { etag: true, maxAge: 3600 })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
};

if (require.main === module)
  serve(process.argv[2], Number(process.argv[3])).then(({ url }) => console.log(url));

module.exports = { serve };
