import { GolosText_400Regular } from "@expo-google-fonts/golos-text/400Regular";
import { GolosText_600SemiBold } from "@expo-google-fonts/golos-text/600SemiBold";
import { Asset } from "expo-asset";
import type { EmbeddedFonts } from "@/domain/paper";

export async function embedFonts(
  asDataUri: (uri: string) => Promise<string>,
): Promise<EmbeddedFonts> {
  async function embed(font: number): Promise<string> {
    // In a release build this uses no network: iOS names the file in the app's bundle, and
    // Android copies its resource into the cache.
    const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
    return asDataUri(localUri ?? uri);
  }

  return {
    regular: await embed(GolosText_400Regular),
    semibold: await embed(GolosText_600SemiBold),
  };
}
