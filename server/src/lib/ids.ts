import { createIdGenerator } from '@deskfolk/contract';
import { randomBytes } from 'node:crypto';

export const generateId = createIdGenerator(randomBytes);
