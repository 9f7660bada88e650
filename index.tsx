import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { App } from "@/App";
import { createPhoneServices } from "@/platform/phoneServices";

function Stillnear(): ReactNode {
  return <App createServices={createPhoneServices} />;
}

registerRootComponent(Stillnear);
