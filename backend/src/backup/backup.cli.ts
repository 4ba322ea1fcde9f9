import { createBackup } from './create-backup.ts';
import { runBackupCommand } from './run-backup-command.ts';

await runBackupCommand('backup', createBackup);
