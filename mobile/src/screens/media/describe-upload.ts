import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { BadgeProps } from '../../components';
import type { MediaItem } from '../../media/media-items';

export interface UploadDescription extends Required<BadgeProps> {
  /** The state as a sentence; `label` is one word. */
  message: string;
  canRetry: boolean;
}

const PENDING = { label: 'Waiting', tone: 'neutral', icon: Clock, canRetry: false } as const;
const FAILED = { label: 'Failed', icon: CircleAlert, canRetry: true } as const;

/** Returns null once the file is on the server. */
export function describeUpload(
  { state, refusalMessage }: MediaItem,
  isOnline: boolean,
): UploadDescription | null {
  if (state === 'done') {
    return null;
  }
  if (state === 'remote') {
    return { ...PENDING, message: 'Not uploaded yet from the phone that added it.' };
  }
  if (refusalMessage) {
    return { ...FAILED, tone: 'error', message: `${refusalMessage} It stays on this phone only.` };
  }
  if (!isOnline) {
    return { ...PENDING, icon: CloudOff, message: "On this phone. Uploads when you're online." };
  }
  switch (state) {
    case 'local':
      return { ...PENDING, message: 'On this phone. Waiting to upload.' };
    case 'uploading':
      return { ...PENDING, label: 'Sending', icon: CloudUpload, message: 'Uploading…' };
    case 'failed':
      return { ...FAILED, tone: 'warning', message: "Couldn't upload. Trying again soon." };
  }
}
