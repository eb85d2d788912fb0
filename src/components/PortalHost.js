import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

const SetLayerContext = createContext(null);

/**
 * Draws the content of each `Portal` above `children`, in opening order, and hides everything
 * below the top layer from screen readers. `banner` stays above every layer, and can open its own.
 *
 * It replaces React Native's `Modal`, which on iOS cannot open while another one, the photo
 * picker or the share sheet is opening or closing, and which would cover the snackbar.
 */
export function PortalHost({banner, children}) {
  const [layers, setLayers] = useState(new Map());

  const setLayer = useCallback((id, content) => {
    setLayers(currentLayers => {
      const nextLayers = new Map(currentLayers);
      if (content) {
        nextLayers.set(id, content);
      } else {
        nextLayers.delete(id);
      }
      return nextLayers;
    });
  }, []);

  return (
    <SetLayerContext value={setLayer}>
      <View
        aria-hidden={layers.size > 0}
        collapsable={false}
        style={styles.base}
      >
        {children}
      </View>
      {Array.from(layers, ([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
      {banner}
    </SetLayerContext>
  );
}

/** Renders `children` in the `PortalHost`. They read the host's contexts, not the screen's. */
export function Portal({children}) {
  const id = useId();
  const setLayer = useContext(SetLayerContext);

  useLayoutEffect(() => setLayer(id, children), [children, id, setLayer]);
  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);

  return null;
}

const styles = StyleSheet.create({base: {flex: 1}});
