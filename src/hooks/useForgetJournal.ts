import { useQueryClient } from "@tanstack/react-query";
import { usePeopleView } from "@/state/peopleView";

/**
 * For when the whole journal has gone or been replaced. Screens out of sight drop the rows that they
 * hold, which they would otherwise draw once more, and People drops its filter.
 */
export function useForgetJournal(): () => void {
  const queryClient = useQueryClient();
  return () => {
    usePeopleView.setState(usePeopleView.getInitialState(), true);
    void queryClient.resetQueries({ type: "inactive" });
  };
}
