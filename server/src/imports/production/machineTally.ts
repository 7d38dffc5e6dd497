// One Machine of a file. Its keys mean nothing outside it.
import {
  hasKey,
  importLimits,
  limits,
  parseKeys,
  type KeyRun,
  type ProductionKind,
  type ProductionSite,
} from '@standmark/domain';
import { checkCount, unreadable } from '../problems';
import { childrenNamed, textOf, type Element } from './elements';
import { dayOf, ML_PER_M3, readLoad, readStem, type Item } from './items';
import { SiteTally, type NamesOf } from './siteTally';

const shortName = (name: string) => name.slice(0, importLimits.splitNameLength).trim();
const listed = (names: string[]) => shortName([...new Set(names)].filter(Boolean).join(', '));

export class MachineTally {
  /** With the kind, since a combined machine numbers its stems and its loads apart. */
  machineKey = '';
  private readonly nameParts: string[] = [];
  private readonly definitions = new Map<string, Element>();
  private readonly sites = new Map<string, SiteTally>();
  private readonly seen = new Set<bigint>();
  private logged: KeyRun[][] = [];

  constructor(private readonly kind: ProductionKind) {}

  leaveOut(keyLists: string[]) {
    this.logged = keyLists.map((list) => parseKeys(list) ?? []);
  }

  take(element: Element) {
    const { name, text } = element;
    if (name === 'Stem') {
      this.count(readStem(element));
    } else if (name === 'Load') {
      const objectAt = (key: string) => textOf(this.defined('Location', key), 'ObjectKey');
      for (const share of readLoad(element, objectAt)) this.count(share);
    } else if (name.endsWith('Definition')) {
      const subject = name.replace('Definition', '');
      this.definitions.set(`${subject} ${textOf(element, `${subject}Key`)}`, element);
    } else if (name === 'MachineKey' && text) {
      this.machineKey = `${this.kind}:${text.toLowerCase()}`.slice(0, limits.nameLength);
    } else if (name.startsWith('MachineBase')) {
      this.nameParts.push(text);
    }
  }

  toSites(fileCreatedAt: string): ProductionSite[] {
    return [...this.sites].map(([key, site]) => {
      const { all, logged, positions } = site;
      const about = (name: string) => textOf(this.defined('Object', key), name);
      const namesOf = this.kind === 'hpr' ? this.namesOfLog : this.namesOfDelivery;
      return {
        name: (about('ObjectName') || about('ObjectUserID') || key).slice(0, limits.nameLength),
        ...(this.kind === 'hpr' ? { stems: all.count, logs: all.pieces } : { loads: all.count }),
        m3sob: all.overBark / ML_PER_M3,
        m3sub: all.underBark / ML_PER_M3,
        split: all.split(namesOf),
        machineKey: this.machineKey,
        machineName: shortName(this.nameParts.join(' ')),
        days: site.newDays(namesOf),
        alreadyLogged: { count: logged.count, m3sob: logged.overBark / ML_PER_M3 },
        withoutVolume: all.withoutVolume,
        suggestedDate: [about('EndDate'), about('StartDate'), fileCreatedAt]
          .map(dayOf)
          .find(Boolean),
        positions,
      };
    });
  }

  private count(item: Item) {
    if (!this.machineKey)
      throw unreadable('The file has no MachineKey, so its wood cannot be told from other files’');
    if (this.seen.has(item.key)) return;
    checkCount(this.seen.add(item.key).size, importLimits.items, 'stems or loads');
    const site = this.sites.get(item.objectKey) ?? new SiteTally();
    checkCount(this.sites.set(item.objectKey, site).size, importLimits.sites, 'sites');
    const isLogged = this.logged.some((runs) => hasKey(runs, item.key));
    site.add(item, isLogged);
  }

  private defined(subject: string, key: string) {
    return this.definitions.get(`${subject} ${key}`);
  }

  private speciesName(key: string) {
    return shortName(textOf(this.defined('SpeciesGroup', key), 'SpeciesGroupName'));
  }

  /** From the product's classified or unclassified definition. */
  private ofProduct(key: string, name: string) {
    const { children } = this.defined('Product', key) ?? {};
    const definition = children?.find((child) => child.name.endsWith('ProductDefinition'));
    return textOf(definition, name);
  }

  private readonly namesOfLog: NamesOf = ({ speciesKey, productKey }) => ({
    species: this.speciesName(speciesKey),
    product: shortName(this.ofProduct(productKey, 'ProductName')),
  });

  /** A delivery is one pile, which may mix products. */
  private readonly namesOfDelivery: NamesOf = ({ productKey }) => {
    const delivery = this.defined('Delivery', productKey);
    const products = delivery ? childrenNamed(delivery, 'ProductKey') : [];
    const each = (name: string) => products.map(({ text }) => this.ofProduct(text, name));
    return {
      species: listed(each('SpeciesGroupKey').map((key) => this.speciesName(key))),
      product: listed(each('ProductName')) || shortName(textOf(delivery, 'DeliveryName')),
    };
  };
}
