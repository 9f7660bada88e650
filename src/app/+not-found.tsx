import type { ReactNode } from "react";
import { NotFoundPage } from "@/components/common/Loaded";

export default function UnknownAddress(): ReactNode {
  return <NotFoundPage message="That link does not lead anywhere in Stillnear." />;
}
