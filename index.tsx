import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { App } from "@/App";
import { once } from "@/platform/once";
import { createPhoneServices } from "@/platform/phoneServices";

const routes = require.context("./src/app");

// When Android recreates the activity React starts again, but this module and its services live on.
const openServices = once(createPhoneServices);

function Stillnear(): ReactNode {
  return <App routes={routes} openServices={openServices} />;
}

registerRootComponent(Stillnear);
