import { v4 as createUuid } from 'uuid';
import * as z from 'zod/mini';
import { createDriveClient } from './driveClient';

const FILES_PATH = '/drive/v3/files';
const UPLOAD_PATH = '/upload/drive/v3/files';
const FILE_FIELDS = 'id,name,md5Checksum';
const SNAPSHOT_CONTENT_TYPE = 'text/plain; charset=UTF-8';

const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  md5Checksum: z.optional(z.string())
});

const fileListSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.optional(z.string())
});

function toListedSnapshot({ id, name, md5Checksum }) {
  // A file without a checksum gets a new revision each time, so that it is always read.
  return { id, name, revision: md5Checksum ?? createUuid() };
}

function createMultipartBody(boundary, metadata, text) {
  return [
    `--${boundary}`,
    'Content-Type: application/json; charset=UTF-8',
    '',
    JSON.stringify(metadata),
    `--${boundary}`,
    `Content-Type: ${SNAPSHOT_CONTENT_TYPE}`,
    '',
    text,
    `--${boundary}--`
  ].join('\r\n');
}

/**
 * The snapshot provider over the hidden `appDataFolder` of the user's Google Drive. `account` has
 * the functions of `createGoogleAccount`.
 */
export function createDriveProvider({ fetch, baseUrl, account }) {
  const sendRequest = createDriveClient({ fetch, baseUrl, account });

  async function listPage(pageToken, signal) {
    const query = {
      spaces: 'appDataFolder',
      fields: `nextPageToken,files(${FILE_FIELDS})`,
      orderBy: 'createdTime',
      pageSize: '1000',
      ...(pageToken && { pageToken })
    };
    const text = await sendRequest({ method: 'GET', path: FILES_PATH, query, signal });
    return fileListSchema.parse(JSON.parse(text));
  }

  function createFile(name, text, signal) {
    const boundary = createUuid();
    return sendRequest({
      method: 'POST',
      path: UPLOAD_PATH,
      query: { uploadType: 'multipart', fields: FILE_FIELDS },
      headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
      body: createMultipartBody(boundary, { name, parents: ['appDataFolder'] }, text),
      signal
    });
  }

  function updateFile(id, text, signal) {
    return sendRequest({
      method: 'PATCH',
      path: `${UPLOAD_PATH}/${encodeURIComponent(id)}`,
      query: { uploadType: 'media', fields: FILE_FIELDS },
      headers: { 'Content-Type': SNAPSHOT_CONTENT_TYPE },
      body: text,
      signal,
      allowNotFound: true
    });
  }

  return {
    name: 'google',
    signIn: () => account.signIn(),
    getAccountId: () => account.getAccountId(),

    async listSnapshots(signal) {
      const files = [];
      let pageToken;
      do {
        const page = await listPage(pageToken, signal);
        files.push(...page.files);
        pageToken = page.nextPageToken;
      } while (pageToken);
      return files.map(toListedSnapshot);
    },

    async readSnapshot(id, signal) {
      const path = `${FILES_PATH}/${encodeURIComponent(id)}`;
      const query = { alt: 'media' };
      return (await sendRequest({ method: 'GET', path, query, signal, allowNotFound: true })) ?? '';
    },

    async writeSnapshot({ id, name, text }, signal) {
      const updateResponse = id === undefined ? null : await updateFile(id, text, signal);
      const response = updateResponse ?? (await createFile(name, text, signal));
      return toListedSnapshot(fileSchema.parse(JSON.parse(response)));
    },

    // Drive delivers change notifications only to a server.
    subscribe: () => () => {}
  };
}
