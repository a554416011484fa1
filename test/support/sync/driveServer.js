import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

const PAGE_SIZE = 2;

function createErrorResponse(status, reason) {
  return { status, body: { error: { code: status, errors: [{ domain: 'global', reason }] } } };
}

function getMetadata({ id, name, text }) {
  return { id, name, md5Checksum: createHash('md5').update(text).digest('hex') };
}

function parseMultipartBody({ headers, body }) {
  const [, boundary] = /^multipart\/related; boundary=(.+)$/.exec(headers['content-type']);
  const parts = `\r\n${body}`.split(`\r\n--${boundary}`).slice(1, -1);
  const [metadata, text] = parts.map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));
  return { ...JSON.parse(metadata), text };
}

/**
 * A loopback stand-in for the Drive v3 calls that the app makes. `files` and `requests` are its
 * state. `fetch` rejects any other origin.
 */
export async function startDriveServer() {
  const queuedResponses = [];
  let fileCount = 0;

  function listFiles({ spaces, pageToken = '0' }) {
    if (spaces !== 'appDataFolder') return createErrorResponse(403, 'insufficientScopes');
    const end = Number(pageToken) + PAGE_SIZE;
    const files = drive.files.slice(Number(pageToken), end).map(getMetadata);
    return { body: { files, nextPageToken: end < drive.files.length ? String(end) : undefined } };
  }

  function createFile(request) {
    const { name, parents, text } = parseMultipartBody(request);
    if (parents?.[0] !== 'appDataFolder') return createErrorResponse(403, 'insufficientScopes');
    return { body: getMetadata(drive.addFile(name, text)) };
  }

  function routeRequest(request) {
    const { method, path, query, headers, body } = request;
    if (headers.authorization !== `Bearer ${drive.validToken}`) {
      return createErrorResponse(401, 'authError');
    }
    if (queuedResponses.length > 0) return queuedResponses.shift();
    if (method !== 'GET' && drive.isFull) return createErrorResponse(403, 'storageQuotaExceeded');

    const route = `${method} ${path} ${query.uploadType ?? query.alt ?? ''}`.trim();
    if (route === 'GET /drive/v3/files') return listFiles(query);
    if (route === 'POST /upload/drive/v3/files multipart') return createFile(request);

    const file = drive.files.find(({ id }) => path.endsWith(`/${id}`));
    if (!file) return createErrorResponse(404, 'notFound');
    if (route === `GET /drive/v3/files/${file.id} media`) return { body: file.text };
    if (route === `PATCH /upload/drive/v3/files/${file.id} media`) {
      file.text = body;
      return { body: getMetadata(file) };
    }
    return createErrorResponse(400, 'badRequest');
  }

  const server = createServer(async (message, response) => {
    const { method, headers } = message;
    const { pathname: path, searchParams } = new URL(message.url, baseUrl);
    const query = Object.fromEntries(searchParams);
    const request = { method, path, query, headers, body: await readText(message) };
    drive.requests.push(request);
    const { status = 200, body } = routeRequest(request);
    if (method !== 'GET' && drive.shouldLoseWriteResponse) {
      drive.shouldLoseWriteResponse = false;
      response.destroy();
    } else {
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;

  const drive = {
    baseUrl,
    files: [],
    requests: [],
    validToken: 'token-1',
    isFull: false,
    shouldLoseWriteResponse: false,

    async fetch(url, options) {
      if (new URL(url).origin !== baseUrl) throw new Error(`url ${url} is outside ${baseUrl}`);
      return fetch(url, { ...options, redirect: 'error' });
    },

    addFile(name, text) {
      fileCount += 1;
      drive.files.push({ id: `file-${fileCount}`, name, text });
      return drive.files.at(-1);
    },

    failNextRequest: (status, reason) => queuedResponses.push(createErrorResponse(status, reason)),
    answerNextRequest: (status, body) => queuedResponses.push({ status, body }),

    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    }
  };
  return drive;
}
