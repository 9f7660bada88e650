import type { ReactNode } from "react";
import { stepSlideSeconds } from "@/actions/settings/stepSlideSeconds";
import { SLIDE_SECONDS } from "@/domain/settings";
import { useAction } from "@/hooks/useAction";
import { IconTile } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";

export function SlideSecondsRow({ seconds }: { seconds: number }): ReactNode {
  const step = useAction(stepSlideSeconds);
  return (
    <ListRow
      leading={<IconTile name="images-outline" />}
      title="Each photo"
      detail={`${seconds} seconds`}
      trailing={
        <Row gap="tiny">
          <IconButton
            icon="remove"
            label="One second less"
            disabled={seconds <= SLIDE_SECONDS.min}
            repeats
            onPress={() => step(-1)}
          />
          <IconButton
            icon="add"
            label="One second more"
            disabled={seconds >= SLIDE_SECONDS.max}
            repeats
            onPress={() => step(1)}
          />
        </Row>
      }
    />
  );
}
