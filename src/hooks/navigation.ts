import { router, useFocusEffect, useLocalSearchParams, useNavigation } from "expo-router";
import { type NavigationAction, StackActions } from "expo-router/react-navigation";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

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

/** After a deletion: closes this screen, and those beneath it that show the same record. */
export function useCloseScreensOf(id: string): () => void {
  const navigation = useNavigation();
  return () => {
    const routes = navigation.getState()?.routes ?? [];
    const staying = routes.findLastIndex(
      ({ params }) => (params as { id?: string } | undefined)?.id !== id,
    );
    const { type, payload } = StackActions.pop(routes.length - 1 - staying);
    navigation.dispatch({ type, payload: { ...payload, followsDeletion: true } });
  };
}

export function followsDeletion({ payload }: NavigationAction): boolean {
  return payload !== undefined && "followsDeletion" in payload;
}

/** Has Android's Back do this in place of leaving the screen. */
export function useAndroidBack(onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

/** The `[id]` in the screen's address. */
export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}
