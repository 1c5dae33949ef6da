import './polyfills.js';
import './phone.css';
import { createRoot } from 'react-dom/client';
import { I18nManager, View } from 'react-native';
import { App } from '../../src/App';
import { browserPlatform, devControls } from './browserPlatform.js';
import { hasInsets } from './currentPhone.js';
import { loadFonts } from './fonts.js';

window.devControls = devControls;
document.body.classList.toggle('has-insets', hasInsets);
document.dir = I18nManager.isRTL ? 'rtl' : 'ltr';

await loadFonts();

createRoot(document.getElementById('root')).render(
  // react-native-web resolves `start` and `end` styles from the nearest view with `dir`.
  <View dir={document.dir} style={{ flex: 1 }}>
    <App platform={browserPlatform} />
  </View>,
);
