import { ApiError } from '../../http/api-error';

type Entity = 'ledger' | 'member' | 'expense' | 'category' | 'recurring' | 'settlement';

/** Also the answer for a row of another user's ledger, so that its existence is not disclosed. */
export function createNotFoundError(entity: Entity, id: string): ApiError {
  return new ApiError(404, `${entity}_not_found`, `${entity} ${id} does not exist`);
}

export function createIdConflictError(id: string): ApiError {
  return new ApiError(409, 'id_conflict', `id ${id} belongs to another row`);
}

export function createRowDeletedError(id: string): ApiError {
  return new ApiError(410, 'row_deleted', `id ${id} belongs to a deleted row`);
}
