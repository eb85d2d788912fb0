import {createRoot} from 'react-dom/client';
import {AccessibilityInfo} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {App} from '../../../App';
import {SystemBars} from './SystemBars';
import './phone.css';

// Detaches inactive screens, which is the default on a phone only.
enableScreens();

// A browser cannot detect a screen reader, and react-native-web always reports one.
AccessibilityInfo.isScreenReaderEnabled = async () => false;

/** Stands in for Android's back button over a sheet or dialog, whose scrim covers the top left corner. */
function closeOverlayOnEscape({key}) {
  if (key === 'Escape' && document.querySelector('[role=dialog]')) {
    document.elementFromPoint(0, 0).click();
  }
}

// It captures, because react-native-web stops the key events of a text field.
document.addEventListener('keydown', closeOverlayOnEscape, {capture: true});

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
