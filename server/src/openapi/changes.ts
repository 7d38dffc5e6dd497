// Each entity's changes, put together from the schemas that its rules check payloads with.
import * as domain from '@standmark/domain';
import { z } from 'zod';

const { byId, changeSchema } = domain;

export const titleCase = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

/** An update holds the id and any of these fields. */
const someOf = (...schemas: z.ZodObject[]) =>
  z
    .object(Object.assign({}, ...schemas.map(({ shape }) => shape)) as z.ZodRawShape)
    .partial()
    .extend(byId.shape);

const editable = (create: z.ZodObject, ...fields: z.ZodObject[]) => ({
  create,
  update: someOf(...fields),
  delete: byId,
});

export const changePayloads = {
  company: { update: someOf(domain.companyFields) },
  user: { update: someOf(domain.userFields) },
  invite: { delete: byId },
  resource: editable(domain.newResource, domain.resourceFields),
  order: editable(domain.newOrder, domain.orderFields, domain.orderMove),
  block: editable(domain.newBlock, domain.blockFields, domain.blockMove),
  assignment: editable(domain.newAssignment, domain.assignmentFields),
  plan: { update: domain.planEdit },
  workLog: editable(domain.newWorkLog, domain.workLogFields),
  qualityPlot: editable(domain.newPlot, domain.plotFields),
  assessment: { create: domain.newAssessment },
  note: editable(domain.newNote, domain.noteFields),
  photo: { create: domain.newPhoto },
};

export const anyChange = z
  .union(
    Object.entries(changePayloads).flatMap(([entity, payloads]) =>
      Object.entries(payloads).map(([op, payload]) =>
        changeSchema
          .extend({ entity: z.literal(entity), op: z.literal(op), payload })
          .meta({ id: titleCase(op) + titleCase(entity) }),
      ),
    ),
  )
  .meta({ id: 'Change' });

export const savedRecord = z
  .union([...Object.values(domain.recordSchemas), z.strictObject(byId.partial().shape)])
  .meta({
    id: 'SavedRecord',
    description:
      'The record; only its id if it is deleted or out of sight; empty for a plan change.',
  });
