import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet } from "react-native";
import { chooseCover } from "@/actions/photos/chooseCover";
import { editPhoto } from "@/actions/photos/editPhoto";
import { removePhoto } from "@/actions/photos/removePhoto";
import { DateTextField } from "@/components/common/DateTextField";
import { DeleteButton } from "@/components/common/DeleteButton";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { PhotoFrame } from "@/components/photos/PhotoFrame";
import { fitInside, type Photo, photoSchema } from "@/domain/photos";
import { goBack, useRouteId } from "@/hooks/navigation";
import { useIsAwaitedByDraft, usePhoto } from "@/hooks/photos";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { showToast } from "@/state/toast";
import { radius } from "@/theme/metrics";
import { Button, TextButton } from "@/ui/Button";
import { FormText } from "@/ui/FormText";
import { ScrollBody } from "@/ui/ScrollBody";

// Small enough to leave the fields in view on a narrow phone.
const PREVIEW = { width: 280, height: 176 };

export default function EditPhoto(): ReactNode {
  return (
    <LoadedPage query={usePhoto(useRouteId())} noun="photo">
      {(photo) => <PhotoForm photo={photo} />}
    </LoadedPage>
  );
}

function PhotoForm({ photo }: { photo: Photo }): ReactNode {
  const saveChanges = useAction(editPhoto);
  const setCover = useAction(chooseCover);
  const remove = useAction(removePhoto);
  const reach = useIsAwaitedByDraft(photo).data ? "and from their farewell draft" : "only";
  const form = useEditorForm({
    schema: photoSchema,
    initial: photo,
    save: (details) => saveChanges(photo.id, details),
  });

  async function makeCover(): Promise<void> {
    if ((await setCover(photo.id)).ok) showToast("This is now the cover");
  }

  return (
    <Page title="Edit photo">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <PhotoFrame photo={photo} style={[styles.preview, fitInside(photo, PREVIEW)]} />
        <FormText
          control={form.control}
          name="caption"
          label="Caption"
          placeholder="Who, where, or what you remember"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
        <Controller
          control={form.control}
          name="takenAt"
          render={({ field }) => (
            <>
              <DateTextField label="Date taken" value={field.value} onChange={field.onChange} />
              {field.value !== null && (
                <TextButton label="Clear the date" onPress={() => field.onChange(null)} />
              )}
            </>
          )}
        />
        <Button label="Use as cover" icon="image-outline" emphasis="quiet" onPress={makeCover} />
        <DeleteButton
          verb="Remove"
          noun="photo"
          consequence={`It is removed from this ${photo.ownerType}’s photos ${reach}. Your phone’s library is not changed.`}
          action={() => remove(photo.id)}
          onDone={() => form.leave(goBack)}
        />
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: "center", borderRadius: radius.field },
});
