import { readSettings } from "@/db/settings";
import { crashReportOf } from "@/domain/crashReports";
import type { Services } from "@/services/services";

export async function reportRenderError({ db, crashQueue }: Services, error: Error): Promise<void> {
  const { crashReports } = await db.read(readSettings);
  if (crashReports) crashQueue.enqueue(crashReportOf(error));
}
