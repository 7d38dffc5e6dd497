import { importLimits, type ProductionPreview, type ProductionSite } from '@standmark/domain';
import { kindOf, type FileKind } from '../fileKind';
import { checkCount, notUtf8, unreadable } from '../problems';
import { elementsOf } from './elements';
import { MachineTally } from './machineTally';

function wrongKind(kind: FileKind | undefined) {
  if (kind === 'utf16') return notUtf8();
  const advice =
    kind === 'zip'
      ? 'Unpack the zip, and choose the file inside'
      : kind
        ? 'It is a map file: boundaries are imported in the order editor'
        : 'Export one from the machine; older formats such as .pri and .prd are not read';
  return unreadable(`This is not a StanForD 2010 .hpr or .fpr file. ${advice}`);
}

export async function readProduction(
  path: string,
  loggedKeys: (machineKey: string) => Promise<string[]>,
): Promise<ProductionPreview> {
  const kind = await kindOf(path);
  if (kind !== 'hpr' && kind !== 'fpr') throw wrongKind(kind);
  const objects: ProductionSite[] = [];
  let machine = new MachineTally(kind);
  let createdAt = '';
  for await (const batch of elementsOf(path)) {
    for (const element of batch) {
      machine.take(element);
      if (element.name === 'CreationDate') createdAt = element.text;
      if (element.name === 'MachineKey') machine.leaveOut(await loggedKeys(machine.machineKey));
      if (element.name !== 'Machine') continue;
      checkCount(objects.push(...machine.toSites(createdAt)), importLimits.sites, 'sites');
      machine = new MachineTally(kind);
    }
  }
  if (objects.length === 0)
    throw unreadable(`The file holds no ${kind === 'hpr' ? 'stems' : 'loads'}`);
  if (objects.every(({ m3sob, withoutVolume }) => m3sob === 0 && withoutVolume > 0))
    throw unreadable('The file gives no volumes over bark (m3sob). Set the machine to report them');
  return { kind, objects };
}
