import { type DestinationStream, type LevelWithSilent, pino, stdSerializers } from 'pino';
import { unwrapQueryError } from './errors';

export function createLogger(level: LevelWithSilent = 'info', destination?: DestinationStream) {
  return pino(
    {
      level,
      serializers: {
        err: (error: unknown) => stdSerializers.err(unwrapQueryError(error) as Error),
      },
      // PostgreSQL errors quote row values in `detail`, and pool errors carry the client.
      redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true },
    },
    destination,
  );
}
