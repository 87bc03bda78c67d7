import { divIcon, marker, type Map } from 'leaflet';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import { Tap } from '../../ui/Tap';
import type { CanvasMarker } from './canvasProps';

type PreviewMarkerProps = CanvasMarker & { leaflet: Map };

export function PreviewMarker(props: PreviewMarkerProps): ReactElement {
  const { leaflet, position, size, layer, content, onPress, spoken, testID, isOpen } = props;
  const [element] = useState(() => document.createElement('div'));
  const [anchor] = useState(() =>
    marker(position, {
      icon: divIcon({ html: element, className: '', iconSize: [0, 0] }),
      keyboard: false,
    }),
  );

  useLayoutEffect(() => {
    anchor.addTo(leaflet);
    return () => void anchor.remove();
  }, [anchor, leaflet]);

  useLayoutEffect(() => {
    // Leaflet adds the marker's y to its offset.
    anchor.setLatLng(position).setZIndexOffset(layer * 10_000);
  }, [anchor, position, layer]);

  const style = { ...size, marginLeft: -size.width / 2, marginTop: -size.height / 2 };
  return createPortal(
    onPress && spoken ? (
      <Tap
        style={style}
        testID={testID}
        aria-label={spoken}
        aria-expanded={isOpen}
        onPress={onPress}
      >
        {content}
      </Tap>
    ) : (
      <View style={style} testID={testID} role={spoken ? 'img' : undefined} aria-label={spoken}>
        <div onClick={onPress} style={{ display: 'flex', flex: 1 }}>
          {content}
        </div>
      </View>
    ),
    element,
  );
}
