import { createRoot } from 'react-dom/client';
import { App } from '../../mobile/src/App';
import { createBrowserPlatform } from './stand-ins/browser-platform';
import { emulateTouchCancellation } from './stand-ins/touch-cancellation';

const apiUrl = import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:3001';
const platform = await createBrowserPlatform({ apiUrl });

emulateTouchCancellation();
createRoot(document.getElementById('root') as HTMLElement).render(<App platform={platform} />);
