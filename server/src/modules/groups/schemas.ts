import { inviteCodeSchema } from '@daytile/domain/fields';
import { z } from 'zod';
import { idSchema } from '../ledgers/fields';

export const joinInputSchema = z.object({ code: inviteCodeSchema });

export const ownerInputSchema = z.object({ userId: idSchema });

export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });
