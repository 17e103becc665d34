import { createServer } from 'node:http';

import serveStatic from 'serve-static';

const { hostname, port } = new URL(process.env.PREVIEW_URL);
const serveFile = serveStatic('dev/dist');

createServer((request, response) => {
  serveFile(request, response, () => {
    // A path without a file is a link into the app.
    request.url = '/index.html';
    serveFile(request, response, () => response.writeHead(404).end());
  });
}).listen(Number(port), hostname);
