import { useTranslation } from "react-i18next";
import { syncNow } from "../store/syncSlice";
import { toastShown } from "../store/toastSlice";
import { useAppDispatch } from "./useStore";

/** Syncs because the user asked, and says so if that did not work. */
export function useRefresh(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return async () => {
    if (!(await dispatch(syncNow())))
      dispatch(toastShown({ text: t("sync.couldNot"), tone: "error" }));
  };
}
