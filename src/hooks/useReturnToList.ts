import { router, useNavigation } from "expo-router";
import { usePreventRemoveContext } from "expo-router/react-navigation";

/**
 * Returns to the list of people. A notification can open a person above a form with unsaved changes,
 * and then the way back ends at that form.
 */
export function useReturnToList(): () => void {
  const navigation = useNavigation();
  const { preventedRoutes } = usePreventRemoveContext();
  return () => {
    const beneath = navigation.getState()?.routes.slice(0, -1) ?? [];
    const form = beneath.findLastIndex(({ key }) => preventedRoutes[key]?.preventRemove);
    if (form === -1) router.dismissTo("/");
    else router.dismiss(beneath.length - form);
  };
}
