import path from 'node:path';

/**
 * react-native-fs in memory. `contents` maps each file's path to a Buffer. While `isFull` is true,
 * a write leaves a partial file and rejects, as a full disk does.
 */
export function createFakeFileSystem({ containerPath = '/container', contents = new Map() } = {}) {
  const directoryOptions = new Map();
  const listFiles = (directory) =>
    [...contents.keys()].filter((file) => file.startsWith(`${directory}/`));

  function readContent(filePath) {
    if (!contents.has(filePath)) throw new Error(`ENOENT: ${filePath}`);
    return contents.get(filePath);
  }

  function writeContent(filePath, content) {
    if (!directoryOptions.has(path.posix.dirname(filePath))) throw new Error(`ENOENT: ${filePath}`);
    contents.set(filePath, fileSystem.isFull ? content.subarray(0, 1) : content);
    if (fileSystem.isFull) throw new Error(`ENOSPC: ${filePath}`);
  }

  const fileSystem = {
    DocumentDirectoryPath: `${containerPath}/Documents`,
    CachesDirectoryPath: `${containerPath}/Caches`,
    contents,
    directoryOptions,
    isFull: false,
    listCachedFiles: () => listFiles(fileSystem.CachesDirectoryPath),
    listDocumentFiles: () => listFiles(fileSystem.DocumentDirectoryPath),

    mkdir: async (directory, options) => void directoryOptions.set(directory, options),
    readdir: async (directory) => listFiles(directory).map((file) => path.posix.basename(file)),
    stat: async (filePath) => ({ size: readContent(filePath).length }),
    copyFile: async (source, destination) => writeContent(destination, readContent(source)),
    writeFile: async (filePath, text, encoding) =>
      writeContent(filePath, Buffer.from(text, encoding)),
    read: async (filePath, length, position, encoding) =>
      readContent(filePath).toString(encoding, position, position + length),

    async unlink(target) {
      const filePaths = contents.has(target) ? [target] : listFiles(target);
      if (filePaths.length === 0) throw new Error(`ENOENT: ${target}`);
      for (const filePath of filePaths) contents.delete(filePath);
    }
  };
  return fileSystem;
}
