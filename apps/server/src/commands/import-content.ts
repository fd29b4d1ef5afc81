import { importContent } from '../content/import-content.ts';
import { runCommand } from './run-command.ts';

await runCommand((database) => importContent(database));
