import { router, useLocalSearchParams, useNavigation } from "expo-router";

/** A screen opened by a link may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Goes back from this screen only, however often it is tapped while it slides away. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}

/** The `[id]` in the screen's address. */
export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}
