import type { Pin } from "@tackline/rules";
import { useEffect, useState, type ReactNode } from "react";
import { useStationing } from "../../hooks/useStationing";
import { useAppDispatch } from "../../hooks/useStore";
import { findNearbyPins } from "../../store/pinSlice";
import { showError } from "../../store/toastSlice";
import { PinChooser } from "../map/PinChooser";

interface Props {
  projectId: string;
  onChoose(pinId: string): void;
  onClose(): void;
}

/** Offers the pins nearest to the map's crosshair. */
export function NearbyPinChooser({ projectId, ...handlers }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const stationing = useStationing(projectId);
  const [pins, setPins] = useState<Pin[] | null>(null);

  useEffect(() => {
    dispatch(findNearbyPins(projectId)).then(setPins, (error) => dispatch(showError(error)));
  }, [dispatch, projectId]);

  return pins && <PinChooser pins={pins} stationing={stationing} {...handlers} />;
}
