import {createRoot} from 'react-dom/client';
import App from '../../App';
import {device} from './Device';
import Panel from './panel/Panel';
import {previewServices} from './PreviewServices';

// Browser tests work the device through this, since they run without the panel.
Object.assign(window, {device});

// The page's language picks the CJK glyph forms, as the device's does on a phone.
const followLanguage = (): void => {
  document.documentElement.lang = device.get().language;
};
followLanguage();
device.subscribe(followLanguage);

createRoot(document.getElementById('phone')!).render(
  <App services={previewServices} />,
);
createRoot(document.getElementById('panel')!).render(<Panel />);
