import {createRoot} from 'react-dom/client';
import {createPreview} from './createPreview';
import {PreviewPage} from './panel/PreviewPage';

createRoot(document.getElementById('root')).render(
  <PreviewPage preview={createPreview()} />,
);
