import { v4 as createUuid } from "uuid";

// Returns the id and timestamps of a new entity.
export function createIdentity(context) {
  const timestamp = context.device.clock.getTimestamp();
  return { id: createUuid(), createdAt: timestamp, updatedAt: timestamp };
}

// Returns `entity` with `changes` applied and a new `updatedAt`.
export function applyChanges(context, entity, changes) {
  return { ...entity, ...changes, updatedAt: context.device.clock.getTimestamp() };
}
