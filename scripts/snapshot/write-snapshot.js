import fs from 'node:fs';
import path from 'node:path';

/**
 * Writes every entry of textsByFileName to outputDirectory, or none. The files go to a copy of the directory,
 * which then replaces it, so a full disk cannot leave a mixture of old and new files.
 */
export function writeSnapshot(outputDirectory, textsByFileName) {
  fs.mkdirSync(outputDirectory, { recursive: true });
  // A sibling is on the same file system, where a rename is atomic.
  const temporaryDirectory = fs.mkdtempSync(`${path.resolve(outputDirectory)}-refresh-`);
  const stagingDirectory = path.join(temporaryDirectory, 'next');
  const backupDirectory = path.join(temporaryDirectory, 'previous');

  try {
    fs.cpSync(outputDirectory, stagingDirectory, { recursive: true });
    for (const [fileName, text] of Object.entries(textsByFileName)) {
      fs.writeFileSync(path.join(stagingDirectory, fileName), `${text}\n`);
    }
    fs.renameSync(outputDirectory, backupDirectory);
    fs.renameSync(stagingDirectory, outputDirectory);
  } finally {
    if (!fs.existsSync(outputDirectory)) fs.renameSync(backupDirectory, outputDirectory);
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}
