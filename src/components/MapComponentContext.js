import {createContext} from 'react';

/** The component that draws a map from `{position, style}`, or null when no map may be mounted. */
export const MapComponentContext = createContext(null);
