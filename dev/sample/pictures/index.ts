import { Asset } from "expo-asset";
import type { PictureName } from "../story";
import coast from "./coast.jpg";
import dunes from "./dunes.jpg";
import dusk from "./dusk.jpg";
import garden from "./garden.jpg";
import night from "./night.jpg";

const PICTURES: Record<PictureName, number> = { coast, dunes, dusk, garden, night };

export async function findPicture(name: PictureName): Promise<string> {
  const asset = await Asset.fromModule(PICTURES[name]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
