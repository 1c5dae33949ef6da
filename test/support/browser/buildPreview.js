export { buildPreview as default } from '../../../dev/browser/previewServer.js';
