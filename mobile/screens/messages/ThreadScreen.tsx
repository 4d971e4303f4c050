import type { ReactNode } from "react";
import { useTitle } from "../../hooks/useTitle";
import type { ScreenProps } from "../../types/navigation";
import { Conversation } from "./Conversation";
import { useThreadNames } from "./useThreadNames";

export function ThreadScreen({ route }: ScreenProps<"ThreadScreen">): ReactNode {
  const nameOf = useThreadNames();
  useTitle(nameOf(route.params.otherId));
  return <Conversation {...route.params} />;
}
