import { router, useFocusEffect, useLocalSearchParams, useNavigation } from "expo-router";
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
