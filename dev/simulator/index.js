export { simulateDrive } from './circuitDrive';
export * from './routes';
