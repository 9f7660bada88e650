import { readFileSync } from "node:fs";
import { openJournal } from "@/actions/recovery/openJournal";
import { refreshScores } from "@/actions/scores/refreshScores";
import { dayOf } from "@/domain/days";
import { arrangePeople } from "@/domain/peopleList";
import { scoreOn } from "@/domain/score";
import { NEXT_DAY } from "../bench/jobs";
import { bondOf, readWhole } from "../bench/jsonJournal";
import { readPeopleTab } from "../bench/screenReads";
import { timeOnce, type Timing } from "../bench/timing";
import { standInsAround } from "../standIns/nodeServices";
import { type MemoryDriver, openMemoryDriver } from "../standIns/sqlJsDriver";

// The benchmark runs this in a new process for each round of `open`: from a closed database on a
// new day to the sorted list of people.

function timeApp(driver: MemoryDriver): Promise<Timing> {
  const services = standInsAround(driver, NEXT_DAY);
  return timeOnce(driver, async () => {
    await openJournal(services);
    await refreshScores(services);
    return readPeopleTab(services);
  });
}

// In the baseline's favour, it keeps the new scores in memory and writes nothing.
function timeBaseline(driver: MemoryDriver): Promise<Timing> {
  return timeOnce(driver, async () => {
    const today = dayOf(NEXT_DAY);
    const rows = (await readWhole(driver)).people.map((person) => {
      const bond = bondOf(person, today);
      const score = scoreOn(today, bond.log, bond.reminderDays);
      return { ...bond, score, lastContactDay: person.contacts[0]?.day ?? null };
    });
    return arrangePeople(rows, "all", "name");
  });
}

async function timeOpening([side, file = ""]: string[]): Promise<void> {
  const driver = await openMemoryDriver(readFileSync(file));
  console.log(JSON.stringify(await (side === "app" ? timeApp(driver) : timeBaseline(driver))));
}

void timeOpening(process.argv.slice(2));
