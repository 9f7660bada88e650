import { type ErrorBoundaryProps, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { useRenderErrorReport } from "@/hooks/crashReports";
import { goBack } from "@/hooks/navigation";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { CenteredScreen } from "@/ui/Screen";

/** Takes the place of one screen that could not be drawn. The others can still be reached. */
export function ScreenFailed({ error, retry }: ErrorBoundaryProps): ReactNode {
  const navigation = useNavigation();
  useRenderErrorReport(error);
  return (
    <CenteredScreen>
      <Notice
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen could not be shown. Everything that you saved is still in your journal."
      >
        <Button label="Try again" onPress={retry} />
        {navigation.canGoBack() && <Button label="Go back" emphasis="quiet" onPress={goBack} />}
      </Notice>
    </CenteredScreen>
  );
}
