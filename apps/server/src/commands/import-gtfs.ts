import { importGtfs } from '../bus/import-gtfs.ts';
import { runCommand } from './run-command.ts';

await runCommand((database) => importGtfs(database, process.argv.slice(2)));
