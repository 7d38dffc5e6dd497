import { z } from 'zod';
import {
  changeForDay,
  mayCorrect,
  refusal,
  typedLogsOf,
  workLogFields,
  type MachineOnBlock,
  type ProductionSite,
} from '@standmark/domain';
import { fromTyped, numberText } from '@hooks/typedValues';
import { useKept } from '@hooks/useKept';
import { useActor, useRecords } from '@hooks/useRecords';
import { newId } from '@store/services';
import { save } from '@store/workspace';

export type DayAction = 'replace' | 'add' | 'skip';

interface Answers {
  action?: DayAction;
  date?: string;
  hours?: string;
}

const confirmed = z.object({ date: workLogFields.shape.date, hours: workLogFields.shape.hours });

/** A site's new days with what the user says of each. The answers outlast a reload; the file does not. */
export function useDayEntries(site: ProductionSite, machine: MachineOnBlock) {
  const records = useRecords();
  const actor = useActor();
  const [kept, keep] = useKept<Record<string, Answers>>(`draft:machineFile:${machine.blockId}`);

  const entries = site.days.map((day) => {
    const id = [machine.machineKey, day.date, day.count, day.m3sob].join(' ');
    const answers = kept?.[id] ?? {};
    const date = day.date ?? answers.date ?? site.suggestedDate;
    // Where undated stems join a day of the file, that day replaces the typed log.
    const joinsDay = !day.date && site.days.some((other) => other.date === date);
    const typedLogs = joinsDay ? [] : typedLogsOf(records, machine, date);
    const mayReplace = typedLogs.length > 0 && typedLogs.every((log) => mayCorrect(actor, log));
    const actions: DayAction[] = mayReplace ? ['replace', 'add', 'skip'] : ['add', 'skip'];
    const safest: DayAction = mayReplace ? 'replace' : typedLogs.length > 0 ? 'skip' : 'add';
    const action = actions.find((each) => each === answers.action) ?? safest;
    const replacing = action === 'replace' ? typedLogs : [];
    const knownHours = replacing[0]?.hours ?? day.hours;
    const hours = answers.hours ?? (knownHours ? numberText(knownHours) : '');
    return {
      ...{ id, day, date, hours, typedLogs, actions, action, replacing },
      ...fromTyped(confirmed, { date, hours }),
      answer: (more: Answers) => keep({ ...kept, [id]: { ...answers, ...more } }),
    };
  });
  const included = entries.filter(({ action }) => action !== 'skip');

  async function saveAll() {
    const changes = included.map(({ day, replacing, values }) => {
      if (!values) throw refusal('invalid');
      return changeForDay(machine, { day, replacing, ...values }, newId());
    });
    await save(changes);
    keep(undefined);
  }

  return { entries, included, saveAll };
}

export type DayEntry = ReturnType<typeof useDayEntries>['entries'][number];
