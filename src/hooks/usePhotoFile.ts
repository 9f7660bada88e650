import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import type { PhotoFile } from "@/domain/photos";
import { useServices } from "@/state/ServicesProvider";

interface ShownFile {
  uri: string;
  /** True once the picture has called `onError`. */
  isMissing: boolean;
  onError: () => void;
}

export function usePhotoFile({ fileUri }: PhotoFile): ShownFile {
  const uri = useServices().photos.uriOf(fileUri);
  const navigation = useNavigation();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isMissing = uri === failedUri;

  // A restore may have brought the file back since this screen was last in front.
  useEffect(() => {
    if (isMissing) return navigation.addListener("focus", () => setFailedUri(null));
  }, [navigation, isMissing]);

  return { uri, isMissing, onError: () => setFailedUri(uri) };
}
