import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTextScale } from '@/device/textScale';
import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useChosenArea } from '@/hooks/useSelection';
import { useTopTen } from '@/hooks/useTopTen';
import { districtAt } from '@/model/areas/locate';
import { hasOwnOutline } from '@/model/areas/outlines';
import { toLatLng, type Camera } from '@/model/map/camera';
import { middleOf, type MapSpace } from '@/model/map/geometry';
import { mapTextScale, type MapScreenLayout } from '@/model/map/screenLayout';
import { useColours } from '@/theme/useColours';

import { MapCanvas } from './canvas/MapCanvas';
import { useMapCamera } from './hooks/useMapCamera';
import { usePlacedStations } from './hooks/usePlacedStations';
import { LocateButton, SearchHereButton, ShowAllButton } from './MapButtons';
import { MapControls } from './MapControls';
import { stationOverlay, userDot } from './stationMarkers';

function districtCodeInView(camera: Camera, { view, free }: MapSpace): string | undefined {
  return districtAt(toLatLng(camera, view, middleOf(free)))?.code;
}

type PriceMapProps = { layout: MapScreenLayout };

export function PriceMap({ layout }: PriceMapProps): ReactElement {
  const { space, covered, controlsTop, buttons } = layout;
  const { t } = useTranslation();
  const colours = useColours();
  const textScale = mapTextScale(useTextScale());
  const area = useChosenArea();
  const hasList = Boolean(useTopTen()?.items.length);
  const { openStation } = useAppActions();
  const activeStationId = useAppStore('session', (now) => now.activeStation?.tapped.station.id);
  const userPosition = useAppStore('session', (session) => session.userPosition?.position);
  const reduceMotion = useAppStore('session', (session) => session.reduceMotion);
  const { camera, isOffFit, onUserMove, zoomBy, refit } = useMapCamera(layout);

  const districtInView = useMemo(
    () => (isOffFit && !activeStationId ? districtCodeInView(camera, space) : undefined),
    [isOffFit, activeStationId, camera, space],
  );
  const searchHereCode = districtInView === area?.code ? undefined : districtInView;
  const searchHere = searchHereCode ? buttons?.searchHere : undefined;
  const showAll = isOffFit && (hasList || activeStationId) ? buttons?.showAll : undefined;

  const scene = useMemo(() => {
    const obstacles = [...space.obstacles, searchHere, showAll].filter(
      (each) => each !== undefined,
    );
    return { camera, space: { ...space, obstacles }, userPosition, textScale };
  }, [camera, space, searchHere, showAll, userPosition, textScale]);
  const placed = usePlacedStations(scene, activeStationId);

  const stations = useMemo(
    () => (placed.length ? stationOverlay(placed, { activeStationId, textScale, colours }) : null),
    [placed, activeStationId, textScale, colours],
  );
  const userMarker = useMemo(
    () => (userPosition ? userDot(userPosition, t('map.userPosition'), colours) : null),
    [userPosition, t, colours],
  );
  const padding = useMemo(() => ({ top: controlsTop, bottom: covered }), [controlsTop, covered]);

  return (
    <>
      <MapCanvas
        camera={camera}
        view={space.view}
        padding={padding}
        reduceMotion={reduceMotion}
        outlinedArea={area && hasOwnOutline(area.code) ? area.code : null}
        stations={stations}
        userMarker={userMarker}
        onStationPress={openStation}
        onUserMove={onUserMove}
      />
      <MapControls top={controlsTop} width={space.view.width} onZoom={zoomBy} />
      {searchHere && searchHereCode && (
        <SearchHereButton frame={searchHere} areaCode={searchHereCode} />
      )}
      {showAll && <ShowAllButton frame={showAll} onPress={refit} />}
      {buttons && <LocateButton frame={buttons.locate} />}
    </>
  );
}
