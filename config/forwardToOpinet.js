const FORWARDED = /^\/opinet\/((?:lowTop10|detailById)\.do\?.*)$/;

/**
 * Opinet sends no CORS header, so a browser cannot call it. The development server, and nothing
 * else, forwards the preview's two calls.
 *
 * @param {string} baseUrl
 * @returns {(next: import('connect').NextHandleFunction) => import('connect').NextHandleFunction}
 */
module.exports = (baseUrl) => (next) => async (request, response, done) => {
  const call = FORWARDED.exec(request.url ?? '')?.[1];
  if (!call) return next(request, response, done);
  const caller = new AbortController();
  response.on('close', () => caller.abort());
  try {
    const reply = await fetch(`${baseUrl.replace(/\/$/, '')}/${call}`, { signal: caller.signal });
    const body = await reply.text();
    response.writeHead(reply.status, { 'Content-Type': 'text/plain; charset=utf-8' }).end(body);
  } catch {
    response.writeHead(502).end();
  }
};
