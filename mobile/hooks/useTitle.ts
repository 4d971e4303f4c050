import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";

/** Puts a title in the top bar once it is known. */
export function useTitle(title: string | null | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
