// Who may see what, written from the product's rules. It imports nothing from the domain, so that
// a fault there cannot hide itself.

const ALL_MODULES = ['harvesting', 'management', 'improvement'];

/** Answers for one state of the server's rows. Of two rows with one id, the later counts. */
export function sightIn(rows) {
  const isCopy = (row) => row.entity === 'company' && row.spaceId !== row.id;
  const byId = new Map(rows.filter((row) => !isCopy(row)).map((row) => [row.id, row]));
  const of = (entity) => rows.filter((row) => row.entity === entity);
  const assigned = new Set(of('assignment').flatMap(({ blockId, orderId }) => [blockId, orderId]));
  const links = of('customerLink').map(({ contractorId, customerId }) => [
    contractorId,
    customerId,
  ]);

  function seesWork(viewer, order, workId) {
    if (!order || ![order.contractorId, order.customerId].includes(viewer.companyId)) return false;
    if (!viewer.modules.includes(order.workType)) return false;
    if (viewer.role === 'field') return assigned.has(workId);
    const author = order.recordedBy ? order.contractorId : order.customerId;
    return order.status !== 'draft' || author === viewer.companyId;
  }
  const seesBlock = (viewer, id) => seesWork(viewer, byId.get(byId.get(id)?.orderId), id);

  function sees(viewer, row) {
    const own = viewer.companyId;
    switch (row.entity) {
      case 'company':
        return (
          row.id === own ||
          (!row.linkCode && links.some((pair) => pair.includes(own) && pair.includes(row.id)))
        );
      case 'user':
      case 'resource':
        return row.companyId === own;
      case 'invite':
        return row.companyId === own && viewer.role === 'admin';
      case 'customerLink':
        return row.contractorId === own || row.customerId === own;
      case 'order':
        return seesWork(viewer, row, row.id);
      case 'block':
        return seesBlock(viewer, row.id);
      case 'event':
        return seesWork(viewer, byId.get(row.orderId), row.blockId ?? row.orderId);
      case 'photo':
        return byId.has(row.ownerId) && sees(viewer, byId.get(row.ownerId));
      default:
        return seesBlock(viewer, row.blockId) && (!row.internal || row.byCompanyId === own);
    }
  }

  return {
    sees,
    /** As `sees`, for a record as it was sent: a customer's copy of a log has no hours. */
    mayReceive: (viewer, row) => sees(viewer, row) && !(viewer.isCustomer && 'hours' in row),
    viewerFor(userId) {
      const { role, companyId, modules } = byId.get(userId);
      const company = byId.get(companyId);
      const own = (role === 'field' && modules) || ALL_MODULES;
      return {
        role,
        companyId,
        isCustomer: company.kind === 'customer',
        modules: company.modules.filter((module) => own.includes(module)),
      };
    },
  };
}

/** Sees all that anyone in the company could. */
export const widestViewer = (companyId) => ({ role: 'admin', companyId, modules: ALL_MODULES });
