import { useDispatch, useSelector, useStore } from "react-redux";
import type { AppState, AppStore, Dispatch } from "../store";

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();
