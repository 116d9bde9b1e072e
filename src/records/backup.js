import { MAX_BACKUP_MB } from '../constants/study';
import { heldAnswers, isFinished } from '../domain/session';
import { PRIMARY } from './collections';
import { parseJson, soundRecords } from './encoding';
import { time } from './fields';
import { FORMAT_VERSION, inFormat } from './schemas';

const APP = 'hedef84';

/** Why a file was not restored: tooLarge, foreign, cutShort, newer, damaged or noSpace. */
export class BackupRefusal extends Error {
  constructor(reason) {
    super(`Backup refused: ${reason}`);
    this.reason = reason;
  }
}

export const writeBackup = (everything, now) =>
  JSON.stringify({
    app: APP,
    v: FORMAT_VERSION,
    createdAt: time.pack(now),
    ...Object.fromEntries(
      Object.entries(PRIMARY).map(([name, { kind }]) => [name, everything[name].map(kind.pack)]),
    ),
  });

const parseBackup = (text) => {
  // trim() also takes off a byte order mark.
  const file = parseJson(text.trim());
  if (file === undefined)
    throw new BackupRefusal(text.slice(0, 200).includes(`"${APP}"`) ? 'cutShort' : 'foreign');
  if (file?.app !== APP) throw new BackupRefusal('foreign');
  if (file.v > FORMAT_VERSION) throw new BackupRefusal('newer');
  if (!time.schema.safeParse(file.createdAt).success) throw new BackupRefusal('damaged');

  const collections = Object.entries(PRIMARY).map(([name, { kind }]) => {
    const storedKind = inFormat(kind, file.v);
    const records = storedKind && Array.isArray(file[name]) && soundRecords(storedKind, file[name]);
    if (!records || records.length < file[name].length) throw new BackupRefusal('damaged');
    return [name, records];
  });
  const everything = Object.fromEntries(collections);
  const counts = {
    answers: everything.answers.length + everything.sessions.flatMap(heldAnswers).length,
    exams: everything.exams.filter(isFinished).length,
    favourites: everything.favourites.length,
    reviews: everything.reviews.length,
  };
  return { createdAt: time.unpack(file.createdAt), everything, counts };
};

/** Reads a picked file, `{ size, text() }`, whole or not at all. */
export const readBackup = async (file) => {
  if (file.size > MAX_BACKUP_MB * 1024 * 1024) throw new BackupRefusal('tooLarge');
  return parseBackup(await file.text());
};
