import { useEffect } from "react";
import { fixReceived, locationAnswered, selectIsLocationAllowed } from "../store/mapSlice";
import { useDevice } from "./useDevice";
import { useAppDispatch, useAppSelector } from "./useStore";

/** Asks for the user's position, and keeps the store supplied with it. */
export function useLocation(): void {
  const { location, lifecycle } = useDevice();
  const dispatch = useAppDispatch();
  const isAllowed = useAppSelector(selectIsLocationAllowed);

  useEffect(() => {
    const answer = (allowed: boolean): unknown => dispatch(locationAnswered(allowed));
    void location.askPermission().then(answer);
    // The user may be back from the system's settings with another answer.
    return lifecycle.onChange(
      (state) => state === "foreground" && location.hasPermission().then(answer),
    );
  }, [dispatch, lifecycle, location]);

  useEffect(() => {
    if (!isAllowed) return;
    const watching = location
      .watch((fix) => dispatch(fixReceived(fix)))
      // Location is switched off for the whole phone.
      .catch(() => void dispatch(locationAnswered(false)));
    return () => void watching.then((stop) => stop?.());
  }, [dispatch, isAllowed, location]);
}
