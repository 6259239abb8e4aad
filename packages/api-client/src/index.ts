export * from './errors';
export * from './generated/@tanstack/react-query.gen';
export { createClient, formDataBodySerializer, type Client } from './generated/client';
export { client } from './generated/client.gen';
export * from './generated/sdk.gen';
export * from './generated/types.gen';
export * from './generated/zod.gen';
export * from './payment-status';
