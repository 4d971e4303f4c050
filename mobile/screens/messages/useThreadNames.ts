import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/useStore";
import { selectNames } from "../../store/directorySlice";

export function useThreadNames(): (otherId: string | null) => string {
  const { t } = useTranslation();
  const names = useAppSelector(selectNames);
  return (otherId) => (otherId ? (names[otherId] ?? "") : t("messages.channel"));
}
