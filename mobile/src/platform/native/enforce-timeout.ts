/** Settles like `promise`, or calls `abortOperation` and rejects after `timeoutMs`. */
export function enforceTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  abortOperation?: () => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`Timed out after ${timeoutMs} ms`));
      abortOperation?.();
    }, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
