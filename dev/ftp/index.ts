export { availableFtpServers, installFtpServers } from './install';
export { handToFtpUser } from './owner';
export { startFtpServer } from './server';
export type { FtpServer, FtpServerKind, FtpServerOptions } from './types';
