import {createRoot} from 'react-dom/client';
import {App} from '../../../App';
import {SystemBars} from './SystemBars';
import './phone.css';

/** Renders the app into this document, and returns the React root. */
export async function renderPhone({store, services, MapComponent}) {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  const root = createRoot(document.getElementById('root'));
  root.render(
    <>
      <App store={store} MapComponent={MapComponent} />
      <SystemBars services={services} />
    </>,
  );
  return root;
}
