import { restoreBackup } from './restore-backup.ts';
import { runBackupCommand } from './run-backup-command.ts';

await runBackupCommand('restore', restoreBackup);
