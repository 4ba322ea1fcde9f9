import { Platform } from 'react-native';
import type { IncomingShare } from '../file-services';
import { convertUriToPath, deleteIfPresent } from './file-paths';
import { importExternalFile } from './local-files';

/** ShareIntent.kt builds these links. */
const ANDROID_LINK_PREFIX = 'daybyday-share://incoming?';
const APPLICATION_ID = 'com.daybydaytrip.app';

/** A sender must not be able to make the app import the app's own private files. */
function assertExternalContentUri(uri: string): void {
  const authority = /^content:\/\/([^/]+)/.exec(uri)?.[1];
  if (!authority || decodeURIComponent(authority).includes(APPLICATION_ID)) {
    throw new Error(`uri must be a content URI of another app, received ${uri}`);
  }
}

async function readAndroidShare(url: string): Promise<IncomingShare | null> {
  if (!url.startsWith(ANDROID_LINK_PREFIX)) {
    return null;
  }
  const query = new URLSearchParams(url.slice(ANDROID_LINK_PREFIX.length));
  const uri = query.get('uri');
  if (uri === null) {
    const text = query.get('text');
    return text ? { kind: 'text', text } : null;
  }
  assertExternalContentUri(uri);
  const metadata = {
    name: query.get('name'),
    type: query.get('type'),
    size: Number(query.get('size')),
  };
  return { kind: 'file', file: await importExternalFile({ uri, ...metadata }) };
}

/** iOS copies a shared file to the app's Inbox directory, and leaves its deletion to the app. */
async function readIosShare(url: string): Promise<IncomingShare | null> {
  if (!url.startsWith('file://')) {
    return null;
  }
  const inboxPath = convertUriToPath(url);
  const name = inboxPath.slice(inboxPath.lastIndexOf('/') + 1);
  const file = await importExternalFile({ uri: url, name, type: null, size: null });
  if (inboxPath.endsWith(`Inbox/${name}`)) {
    await deleteIfPresent(inboxPath);
  }
  return { kind: 'file', file };
}

/** Returns the share that `url` delivers, or null if it is an ordinary link. */
export function readIncomingShare(url: string): Promise<IncomingShare | null> {
  return Platform.OS === 'ios' ? readIosShare(url) : readAndroidShare(url);
}
