import { courseBetween, type LatLon, type Stationing } from "@tackline/rules";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";
import useLatestCallback from "use-latest-callback";
import { useAppDispatch, useAppSelector, useAppStore } from "../../hooks/useStore";
import { workingRegion } from "../../services/map/region";
import {
  aimTaken,
  crosshairMoved,
  mapClosed,
  selectFix,
  selectIsAimed,
  selectIsFollowing,
  selectViewport,
} from "../../store/mapSlice";
import type { MapHandle, Region } from "../../types/map";

interface Options {
  stationing: Stationing | null;
  /** Where the job is, if anything says so yet. */
  home: LatLon | null;
  /** A point that the screen was asked to show. */
  focus: LatLon | undefined;
}

interface MapCamera {
  mapRef: RefObject<MapHandle | null>;
  aimAt(point: LatLon): void;
  show(region: Region): void;
  handleMove(centre: LatLon, isGesture: boolean): void;
}

const ON_THE_JOB_METRES = 500;
// Further out than this many working views, going to a place also zooms in.
const FAR_OUT = 10;

/** Decides where the map looks: at the user while they are on the job, until they aim elsewhere. */
export function useMapCamera({ stationing, home, focus }: Options): MapCamera {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const fix = useAppSelector(selectFix);
  const isFollowing = useAppSelector(selectIsFollowing);
  const mapRef = useRef<MapHandle>(null);
  const isAimed = useAppSelector(selectIsAimed);

  function lookAt(point: LatLon): void {
    const close = workingRegion(point);
    const shown = selectViewport(store.getState())?.region ?? close;
    dispatch(crosshairMoved(point));
    if (shown.latSpan > close.latSpan * FAR_OUT) mapRef.current?.show(close);
    else mapRef.current?.centreOn(point);
  }

  function takeOver(): void {
    if (isFollowing || !isAimed) dispatch(aimTaken("hand"));
  }

  const aimAt = useLatestCallback((point: LatLon) => {
    takeOver();
    lookAt(point);
  });

  const handleNews = useEffectEvent(() => {
    if (fix && isFollowing) return lookAt(fix);
    if (isAimed) return;
    const isOnTheJob =
      fix &&
      (!home || stationing?.locate(fix) || courseBetween(home, fix).metres < ON_THE_JOB_METRES);
    if (isOnTheJob) dispatch(aimTaken("gps"));
  });
  const handleHome = useEffectEvent(() => {
    if (home && !isAimed) lookAt(home);
  });
  const handleFocus = useEffectEvent(() => {
    if (!focus) return;
    aimAt(focus);
    // Looking at a pin is not aiming the next one at it.
    return () => void dispatch(aimTaken("nobody"));
  });
  const hasHome = home !== null;

  useEffect(() => handleHome(), [hasHome, stationing]);
  useEffect(() => handleNews(), [fix, isFollowing, isAimed, hasHome, stationing]);
  useEffect(() => handleFocus(), [focus?.lat, focus?.lon]);
  useEffect(() => () => void dispatch(mapClosed()), [dispatch]);

  return {
    mapRef,
    aimAt,
    show(next) {
      takeOver();
      mapRef.current?.show(next);
    },
    handleMove(centre, isGesture) {
      if (!isGesture) return;
      takeOver();
      dispatch(crosshairMoved(centre));
    },
  };
}
