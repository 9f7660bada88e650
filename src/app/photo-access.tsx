import type { ReactNode } from "react";
import { Page } from "@/components/common/Page";
import { useServices } from "@/state/ServicesProvider";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";

export default function PhotoAccess(): ReactNode {
  const { device } = useServices();
  return (
    <Page title="Photos">
      <ScrollBody>
        <Notice
          icon="images-outline"
          title="Stillnear can’t see your photos"
          message="It needs access to copy the photos that you pick into your journal, where they stay on this phone. Allow it in your phone’s settings, then try again."
        >
          <Button label="Open settings" onPress={device.openSettings} />
        </Notice>
      </ScrollBody>
    </Page>
  );
}
