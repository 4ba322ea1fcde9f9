/** Returns those of `filePaths` that equal `path` or lie in the directory `path`. */
export function findPathsUnder(filePaths: Iterable<string>, path: string): string[] {
  return [...filePaths].filter((filePath) => filePath === path || filePath.startsWith(`${path}/`));
}

/** Returns the names of the direct children of `directoryPath`. */
export function listEntryNames(filePaths: Iterable<string>, directoryPath: string): string[] {
  const names = findPathsUnder(filePaths, directoryPath).map(
    (filePath) => filePath.slice(directoryPath.length + 1).split('/')[0],
  );
  return [...new Set(names)];
}

/** Returns the value stored for `path`. Throws like a file system if there is none. */
export function getExistingFile<Content>(files: Map<string, Content>, path: string): Content {
  const content = files.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: no such file: ${path}`);
  }
  return content;
}
