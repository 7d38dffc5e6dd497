import { partyField, type Actor, type Order, type Records } from '@standmark/domain';
import { dotted } from '@components/shared/ListRow';
import { i18n } from '@i18n/index';

/** The customer for a contractor's people, and the contractor for a customer's. */
export const partyName = (records: Records, actor: Actor, order: Order) =>
  records.get('company', order[partyField(actor)])?.name ?? '';

/** "Order 12". An order has no number until the server has received it. */
export const orderNumber = ({ number }: Order) =>
  number === undefined ? undefined : i18n.t('number', { ns: 'orders', number });

/** "Northern Timber · Order 12". */
export const orderTitle = (records: Records, actor: Actor, order: Order) =>
  dotted(partyName(records, actor, order), orderNumber(order));
