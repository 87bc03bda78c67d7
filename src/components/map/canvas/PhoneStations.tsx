import { memo, useState, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';

import { useColours } from '@/theme/useColours';

import { LINE_STROKES, type MapCanvasProps } from './canvasProps';
import { currentNativeMap } from './nativeMap';
import { markerKey, PhoneMarker } from './PhoneMarker';

type PhoneLineProps = Record<'fromLat' | 'fromLng' | 'toLat' | 'toLng', number> & {
  isHidden: boolean;
};

const PhoneLine = memo(function PhoneLine(props: PhoneLineProps): ReactElement[] {
  const colours = useColours();
  const coordinates = [
    { latitude: props.fromLat, longitude: props.fromLng },
    { latitude: props.toLat, longitude: props.toLng },
  ];
  return LINE_STROKES.map(({ colour, width }, layer) => (
    <Polyline
      key={colour}
      coordinates={coordinates}
      strokeColor={props.isHidden ? 'transparent' : colours[colour]}
      strokeWidth={width}
      zIndex={layer + 1}
    />
  ));
});

type PhoneStationsProps = Pick<MapCanvasProps, 'stations' | 'reduceMotion' | 'onStationPress'> & {
  /** How often Android has rebuilt the map. */
  rebuildCount: number;
};

/**
 * The stations' dots, labels and lines on a phone's map. While a new list loads, those of the last
 * stay mounted but invisible, because changing them costs far less than building new ones.
 */
export const PhoneStations = memo(function PhoneStations(props: PhoneStationsProps): ReactElement {
  const { stations, reduceMotion, rebuildCount, onStationPress } = props;
  const [mounted, setMounted] = useState(stations);
  if (stations && stations !== mounted) {
    setMounted(stations);
    // React renders this component again at once, and discards this result.
    return <></>;
  }
  const isHidden = stations === null;
  // Apple's map controls its markers' alpha too, so a hidden one could reappear with an old price.
  const markers = (currentNativeMap() === 'apple' ? stations : mounted)?.markers;

  return (
    <>
      {mounted?.lines.map(({ id, from, to }) => (
        // Android adds a line to a rebuilt map as it first was, and likewise one that changes order.
        <PhoneLine
          key={`${id} ${rebuildCount}`}
          fromLat={from.lat}
          fromLng={from.lng}
          toLat={to.lat}
          toLng={to.lng}
          isHidden={isHidden}
        />
      ))}
      {markers?.map((marker) => (
        <PhoneMarker
          key={markerKey(marker, reduceMotion)}
          {...marker}
          isHidden={isHidden}
          onStationPress={onStationPress}
        />
      ))}
    </>
  );
});
