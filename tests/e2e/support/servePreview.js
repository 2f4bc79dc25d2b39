// Usage: node servePreview.js <export directory> <port>
const path = require("node:path");
const express = require("express");

const [exportDirectory, port] = process.argv.slice(2);
const root = path.resolve(exportDirectory);

express()
  .use(express.static(root))
  .use((_request, response) => response.sendFile("index.html", { root }))
  .listen(Number(port), "127.0.0.1");
