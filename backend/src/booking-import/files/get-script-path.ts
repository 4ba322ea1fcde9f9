import { extname, join } from 'node:path';

/** Returns the path of a module in this directory: `.js` in the build, and `.ts` in the source. */
export function getScriptPath(moduleName: string): string {
  return join(import.meta.dirname, `${moduleName}${extname(import.meta.filename)}`);
}
